module.exports = {
  // Each test file loads its modules anew, so lazy imports spare it those that it never calls.
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};
