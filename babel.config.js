const TEST_OPTIONS = {
  // Jest mocks Reanimated and Worklets, and their plugin is the slowest part of the transform.
  reanimated: false,
  worklets: false,
  // Metro selects this profile for the phone. Jest names no engine, and would get the legacy syntax transforms.
  unstable_transformProfile: 'hermes-stable',
};

module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { presets: [['babel-preset-expo', TEST_OPTIONS]] } },
};
