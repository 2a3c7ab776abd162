// A zone ahead of UTC, so that code which confuses the local date with the UTC date fails.
process.env.TZ = 'Pacific/Auckland';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  // A file named *.test.ios.tsx or *.test.android.tsx runs in that project only.
  projects: [createProject('ios'), createProject('android')],
  // React Native loads its modules lazily, so with a cold cache the first test also compiles them.
  testTimeout: 180_000,
};
