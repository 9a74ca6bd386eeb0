module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [['@babel/plugin-proposal-decorators', { version: 'legacy' }]],
};
