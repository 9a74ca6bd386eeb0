const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// A rem of 16, as in a browser, so that both draw the same sizes.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
  // Otherwise every build rewrites tsconfig.json, which already has NativeWind's types.
  disableTypeScriptGeneration: true,
});
