module.exports = {
  preset: "jest-expo",
  roots: ["src"],
  testMatch: ["**/__tests__/*.test.ts?(x)"],
  setupFilesAfterEnv: ["./tests/support/jest/setup.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: {
    "\\.flac$": "<rootDir>/tests/support/jest/assetStub.js",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation))",
  ],
  // The first test of a screen also compiles React Native.
  testTimeout: 60_000,
};
