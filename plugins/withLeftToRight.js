const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** A right-to-left phone would mirror the neck's views, but not its drawings or its touches. */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$, {
      "android:supportsRtl": "false",
      // Or a library that declares the opposite fails the manifest merge.
      "tools:replace": "android:supportsRtl",
    });
    return modConfig;
  });
