require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-glass-effect", () => ({ isLiquidGlassAvailable: () => false }));
// Sound itself is tested on the phone engine, in tests/sound.
jest.mock("react-native-audio-api", () => ({
  AudioContext: jest.fn(),
  AudioManager: {
    disableSessionManagement: jest.fn(),
    observeVolumeChanges: jest.fn(),
    addSystemEventListener: jest.fn(() => ({ remove() {} })),
  },
}));
jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock("../../../modules/output-buffer", () => ({
  preferOutputBuffer: jest.fn(async () => {}),
}));
jest.mock("@/audio", () => ({ engine: new (require("@/audio/silentEngine").SilentEngine)() }));
