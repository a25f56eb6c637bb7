module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['react-native-paper/babel', '@babel/plugin-transform-dynamic-import'] },
  },
};
