const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind's default rem of 14 would shrink `h-11` touch targets from 44 to 38.5 points.
  inlineRem: 16,
  // Otherwise every build rewrites tsconfig.json, which already has NativeWind's types.
  disableTypeScriptGeneration: true,
});
