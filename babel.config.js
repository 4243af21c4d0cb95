module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports of react-native-paper, so that only the components in use are bundled.
  plugins: ['react-native-paper/babel'],
};
