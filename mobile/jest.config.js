const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'color',
  'yoga-layout',
].join('|');

const screens = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

// The store imports nothing native, so its long runs are played once.
const store = { displayName: 'store', testMatch: ['<rootDir>/test/store/**/*.test.js'] };

// Expo generates the native settings of both platforms in one go.
const config = { displayName: 'config', testMatch: ['<rootDir>/test/config/**/*.test.js'] };

module.exports = {
  projects: [store, config, screens('ios'), screens('android')],
  testTimeout: 120000,
  // Each file loads React Native anew, and V8 lets the garbage pile up to gigabytes. A worker of
  // that size takes longer to exit than the half second that Jest waits before it kills it.
  workerIdleMemoryLimit: '512MB',
};
