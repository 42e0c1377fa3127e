module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Bundles only the Paper components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
