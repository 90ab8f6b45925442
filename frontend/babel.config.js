module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the Paper components that the app does not use out of the bundle.
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
