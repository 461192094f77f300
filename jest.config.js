const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  roots: ["src"],
  testMatch: [...testMatch, `**/__tests__/*.test.${platform}.ts?(x)`],
  setupFilesAfterEnv: ["./tests/support/jest/setup.js"],
  // Looking Math up through the sandbox doubles the time that the modelled fingers take.
  sandboxInjectedGlobals: ["Math"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: {
    "\\.flac$": "<rootDir>/tests/support/jest/assetStub.js",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation))",
  ],
});

module.exports = {
  // The interface's tests, in .tsx files, run as both platforms.
  projects: [
    project("ios", ["**/__tests__/*.test.ts?(x)"]),
    project("android", ["**/__tests__/*.test.tsx"]),
  ],
  // The first test of a screen also compiles React Native.
  testTimeout: 60_000,
};
