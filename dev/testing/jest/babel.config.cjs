const presetOptions = {
  // Each test file loads its modules anew, so lazy imports spare it those that it never calls.
  lazyImports: () => true,
  // Reanimated's mock calls a worklet as a plain function.
  reanimated: false,
};

module.exports = { presets: [['babel-preset-expo', presetOptions]] };
