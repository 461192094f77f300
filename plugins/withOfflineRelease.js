const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Removes the network permission from Android release builds. Debug builds need it for Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const folder = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, "AndroidManifest.xml"), MANIFEST);
      return modConfig;
    },
  ]);
