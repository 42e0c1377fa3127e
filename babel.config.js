module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Imports Paper's components one by one, which keeps its Material icon font out of the release.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
