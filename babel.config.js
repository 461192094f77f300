module.exports = (api) => {
  // Browsers run worklets as plain functions, and need no copy of their source for another thread.
  const omitNativeOnlyData = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [["react-native-worklets/plugin", { omitNativeOnlyData }]],
  };
};
