module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper modules that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
}
