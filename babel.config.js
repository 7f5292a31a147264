module.exports = {
  presets: ['babel-preset-expo'],
  // Jest mocks Reanimated and Worklets, and their plugin is the slowest part of the transform.
  env: { test: { presets: [['babel-preset-expo', { reanimated: false, worklets: false }]] } },
};
