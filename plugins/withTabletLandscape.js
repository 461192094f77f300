const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const PROPERTY = {
  "android:name": "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY",
  "android:value": "true",
};

/** Keeps the landscape lock on tablets, where Android 16 would ignore it. Holds up to target API 36. */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).property = [
      { $: PROPERTY },
    ];
    return modConfig;
  });
