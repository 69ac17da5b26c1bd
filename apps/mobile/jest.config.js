function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/nativeMocks.ts'],
    setupFilesAfterEnv: ['./test/support/lifecycle.ts'],
    // These packages ship code that Node cannot run untransformed.
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|react-error-boundary|standard-navigation))',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Tests without a screen (.ts) do not depend on the platform, so they run once.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
