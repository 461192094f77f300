// Checks what can be known about the phone builds without Xcode or the Android SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

type Platform = "ios" | "android";

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }>;
}

const ROOT = path.resolve(__dirname, "..");
const BUNDLES = "build/phones";
const PREBUILD_INPUTS = ["app.json", "package.json", "assets/icon", "modules", "plugins"];
/** Every permission that the app's own manifests may ask for in a release build. */
const RELEASE_PERMISSIONS = ["MODIFY_AUDIO_SETTINGS", "VIBRATE"];
const LOCAL_MODULES = {
  apple: ["MediaVolumeModule", "OutputBufferModule"],
  android: ["MediaVolumeModule"],
};
/** A line that our patch adds to each file that it mends in the audio library. */
const AUDIO_PATCH_LINES = {
  "jsi/RuntimeLifecycleMonitor.cpp": "std::scoped_lock lock(listenersMutex);",
  "core/utils/AudioDestructor.hpp": "bool tryAddForDeconstruction(std::shared_ptr<U> &&object) {",
};
/** React Native's Hermes compiler for Linux is built for x64 alone. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function run(cwd: string, command: string): string {
  const [program, ...args] = command.split(" ");
  return execFileSync(path.join(ROOT, "node_modules/.bin", program), args, {
    cwd,
    encoding: "utf8",
    env: { ...process.env, CI: "1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
}

const read = (...segments: string[]): string => fs.readFileSync(path.join(...segments), "utf8");

const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1]);

function checkBundles(): void {
  const command = `expo export --platform ios --platform android --max-workers 2 --output-dir ${BUNDLES}`;
  run(ROOT, HAS_HERMES_COMPILER ? command : `${command} --no-bytecode`);
  const { fileMetadata }: ExportMetadata = JSON.parse(read(ROOT, BUNDLES, "metadata.json"));
  const sampleCount = fs.readdirSync(path.join(ROOT, "assets/samples")).length;
  for (const platform of ["ios", "android"] as const) {
    const { bundle, assets } = fileMetadata[platform];
    assert.equal(path.extname(bundle), HAS_HERMES_COMPILER ? ".hbc" : ".js");
    const samples = assets.filter(({ ext }) => ext === "flac");
    assert.equal(samples.length, sampleCount, `The ${platform} bundle must hold every sample`);
  }
  const form = HAS_HERMES_COMPILER ? "Hermes bytecode" : "JavaScript (no Hermes compiler here)";
  console.log(`Bundles: iOS and Android export as ${form}, each with ${sampleCount} samples`);
}

function checkIos(project: string): void {
  const sources = path.join(project, "ios/ConfigurableGuitar");
  const plist = read(sources, "Info.plist");
  assert.match(plist, /EXExpoAppSceneDelegate/, "With no scene, iOS 27 stops the app at launch");
  const appDelegate = read(sources, "AppDelegate.swift");
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/, "The scene needs the app's factory");
  assert.doesNotMatch(appDelegate, /startReactNative/, "Only the scene may start React Native");
  assert.match(
    appDelegate,
    /extension UIWindow {\s.* editingInteractionConfiguration: .* { \.none }/,
    "Three fingers would undo or copy",
  );
  // Across the whole file, so that a list for the iPad alone counts too.
  const orientations = new Set(captures(plist, /<string>UIInterfaceOrientation(\w+)</g));
  assert.deepEqual(orientations, new Set(["LandscapeLeft", "LandscapeRight"]));
  assert.match(plist, /<key>UIRequiresFullScreen<\/key>\s*<true\/>/, "iPads would gain portrait");
  // The layout follows the app's language, and these keys would let it take the phone's.
  assert.doesNotMatch(plist, /CFBundle(AllowMixed)?Localizations/, "iOS could mirror the layout");
  assert.doesNotMatch(plist, /NSMicrophoneUsageDescription/, "iOS must not ask for a microphone");
  assert.doesNotMatch(plist, /UIBackgroundModes/, "iOS must not run in the background");
  console.log(
    "iOS: a scene, landscape only, left to right, no editing gestures, microphone or background mode",
  );
}

function checkAndroid(project: string): void {
  const sources = path.join(project, "android/app/src");
  const manifests = ["main", "release"]
    .map((variant) => read(sources, variant, "AndroidManifest.xml"))
    .join("");
  assert.deepEqual(captures(manifests, /android:screenOrientation="(\w+)"/g), ["landscape"]);
  assert.match(
    manifests,
    /ALLOW_RESTRICTED_RESIZABILITY" android:value="true"/,
    "Android 16 tablets would gain portrait",
  );
  assert.deepEqual(captures(manifests, /android:supportsRtl="(\w+)"/g), ["false"]);
  assert.doesNotMatch(manifests, /<service\b/, "Android must declare no service");

  const named = captures(manifests, /<uses-permission [^>]*name="[\w.]*\.(\w+)"/g);
  const removed = captures(manifests, /name="[\w.]*\.(\w+)"[^>]*tools:node="remove"/g);
  assert.deepEqual(named.filter((name) => !removed.includes(name)).sort(), RELEASE_PERMISSIONS);
  // Removed outright, or a library's manifest could bring them back in the merge.
  for (const name of ["INTERNET", "RECORD_AUDIO"]) {
    assert(removed.includes(name), `Android release builds must remove ${name}`);
  }
  console.log(
    "Android: landscape only, left to right, no microphone, no service, no INTERNET in release",
  );
}

function checkLinkedModules(project: string): void {
  for (const [platform, modules] of Object.entries(LOCAL_MODULES)) {
    const linked = run(project, `expo-modules-autolinking resolve --platform ${platform} --json`);
    for (const name of modules) {
      assert(linked.includes(`${name}"`), `${name} is not linked for ${platform}`);
    }
    assert(!linked.includes('"expo-dev-menu"'), "Expo's menu would open on a three-finger chord");
  }
  console.log("Modules: the local ones are linked, and Expo's developer menu is not");
}

function checkReanimated(): void {
  const name = "react-native-reanimated";
  const library = path.join(ROOT, "node_modules", name);
  assert.match(
    read(library, "Common/cpp/reanimated/Fabric/updates/AnimatedPropsRegistry.cpp"),
    /syncedTags_/,
    "Reanimated must keep settled values until React has them, which 4.5.1 does not",
  );
  const { expo, reanimated } = JSON.parse(read(ROOT, "package.json"));
  assert(expo.install.exclude.includes(name), "expo install would bring 4.5.1 back");
  const defaults = JSON.parse(read(library, "src/featureFlags/staticFlags.json"));
  assert(
    !{ ...defaults, ...reanimated?.staticFeatureFlags }.ANDROID_SYNCHRONOUSLY_UPDATE_UI_PROPS,
    "A React commit could mount an older transform over an animation's last frame",
  );
  console.log("Reanimated: settled values are kept, and Android commits every frame");
}

function checkAudioPatch(): void {
  const sources = path.join(ROOT, "node_modules/react-native-audio-api/common/cpp/audioapi");
  for (const [file, mended] of Object.entries(AUDIO_PATCH_LINES)) {
    assert(
      read(sources, file).includes(mended),
      `The audio library's ${file} is not patched, so the app would crash. Run npm ci, without --ignore-scripts`,
    );
  }
  const { dependencies } = JSON.parse(read(ROOT, "package.json"));
  assert("patch-package" in dependencies, "A production-only install needs patch-package too");
  console.log("Audio library: patched against both crashes");
}

function checkNativeProjects(): void {
  // A copy, since prebuild rewrites package.json, ios/ and android/.
  const project = fs.mkdtempSync(path.join(os.tmpdir(), "guitar-prebuild-"));
  try {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(ROOT, input), path.join(project, input), { recursive: true });
    }
    fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(project, "node_modules"));
    run(project, "expo prebuild --no-install");
    checkIos(project);
    checkAndroid(project);
    checkLinkedModules(project);
  } finally {
    fs.rmSync(project, { recursive: true });
  }
}

checkAudioPatch();
checkReanimated();
checkNativeProjects();
checkBundles();
