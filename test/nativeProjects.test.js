import { AndroidConfig, XML } from "expo/config-plugins";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import plist from "plist";
import { projectRoot, runExpo } from "./runExpo";

const ALLOWED = [
  "CAMERA",
  // expo-screen-capture registers for screenshots as it starts, which Android 14 answers with an exception without this.
  "DETECT_SCREEN_CAPTURE",
  "HIGH_SAMPLING_RATE_SENSORS",
  "MODIFY_AUDIO_SETTINGS",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "stanceline-prebuild-"));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

async function prebuild(name, env) {
  const folder = path.join(scratch, name);
  for (const entry of ["app.json", "app.config.js", "package.json", "plugins"]) {
    fs.cpSync(path.join(projectRoot, entry), path.join(folder, entry), { recursive: true });
  }
  for (const entry of ["node_modules", "assets"]) {
    fs.symlinkSync(path.join(projectRoot, entry), path.join(folder, entry), "junction");
  }
  runExpo(["prebuild", "--no-install", ...(env ? ["-p", "android"] : [])], { cwd: folder, env });
  const read = (file) => fs.readFileSync(path.join(folder, file), "utf8");
  return { read, manifest: await XML.parseXMLAsync(read("android/app/src/main/AndroidManifest.xml")) };
}

function permissionsIn({ manifest }, { removed = false } = {}) {
  return [...(manifest?.["uses-permission"] ?? []), ...(manifest?.["uses-permission-sdk-23"] ?? [])]
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

const autolinking = (command) => JSON.parse(runExpo([command, "-p", "android", "--json"], { bin: "autolinking" }));

let release;
let expoModules;
beforeAll(async () => {
  release = await prebuild("release");
  expoModules = autolinking("resolve");
}, 180000);

describe("the Android release", () => {
  test("holds only the permissions that are allowed by name", () => {
    expect(permissionsIn(release.manifest)).toEqual(ALLOWED);
  });

  test("removes every other permission that a linked library would merge in", async () => {
    const folders = [
      ...expoModules.modules.flatMap((module) => module.projects.map((project) => project.sourceDir)),
      ...Object.values(autolinking("react-native-config").dependencies).map((one) => one.platforms.android.sourceDir),
      path.join(projectRoot, "node_modules/react-native/ReactAndroid"),
    ];
    const files = folders
      .flatMap((folder) => ["main", "release"].map((variant) => path.join(folder, "src", variant)))
      .flatMap((folder) => ["AndroidManifest.xml", "AndroidManifestNew.xml"].map((name) => path.join(folder, name)))
      .filter((file) => fs.existsSync(file));
    const manifests = await Promise.all(files.map((file) => XML.readXMLAsync({ path: file })));
    const asked = manifests.flatMap((manifest) => permissionsIn(manifest));
    const settled = [...ALLOWED, ...permissionsIn(release.manifest, { removed: true })];

    expect(asked).toEqual(expect.arrayContaining(["INTERNET", "ACTIVITY_RECOGNITION"]));
    expect(asked.filter((name) => !settled.includes(name))).toEqual([]);
  });

  test("builds the camera from source without ML Kit, and does not ask for its download", () => {
    expect(release.read("android/gradle.properties")).toContain("expo.camera.barcode-scanner-enabled=false");
    expect(expoModules.configuration.buildFromSource).toContain("expo-camera");
    expect(AndroidConfig.Manifest.getMainApplication(release.manifest)["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.mlkit.vision.DEPENDENCIES", "tools:node": "remove" },
    });
  });

  test("keeps its data out of cloud backup and device transfer", async () => {
    const { $ } = AndroidConfig.Manifest.getMainApplication(release.manifest);
    expect($["android:allowBackup"]).toBe("false");
    const file = `android/app/src/main/res/${$["android:dataExtractionRules"].slice(1)}.xml`;
    const rules = (await XML.parseXMLAsync(release.read(file)))["data-extraction-rules"];
    for (const route of ["cloud-backup", "device-transfer"]) {
      const excluded = rules[route][0].exclude.map((rule) => rule.$.domain);
      expect(excluded).toEqual(expect.arrayContaining(["root", "file", "database"]));
    }
  });

  test("stays light when the phone is dark, so that its navigation buttons can be seen", () => {
    const strings = release.read("android/app/src/main/res/values/strings.xml");
    expect(strings).toMatch(/"expo_system_ui_user_interface_style"[^>]*>light</);
  });

  test("is not mirrored in a right-to-left language", () => {
    expect(AndroidConfig.Manifest.getMainApplication(release.manifest).$["android:supportsRtl"]).toBe("false");
  });

  test("gains the network, and nothing else, only as a development build", async () => {
    const development = await prebuild("development", { STANCELINE_DEVELOPMENT: "1" });
    expect(permissionsIn(development.manifest)).toEqual([...ALLOWED, "INTERNET"].sort());
  }, 180000);
});

describe("the iOS release", () => {
  const readPlist = (name) => plist.parse(release.read(`ios/Stanceline/${name}`));

  test("has only the usage texts that its libraries need, in our own words", () => {
    const { NSLocalNetworkUsageDescription, ...info } = readPlist("Info.plist");
    const keys = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
    expect(keys).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSMicrophoneUsageDescription",
      // expo-sensors links the pedometer and altimeter, and the App Store asks for a text for whatever is linked.
      "NSMotionUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    for (const key of keys) expect(info[key]).toMatch(/^Stanceline /);
    // The development launcher's text is taken out by a build phase of its own.
    expect(NSLocalNetworkUsageDescription).toContain("Expo Dev Launcher");
    expect(release.read("ios/Stanceline.xcodeproj/project.pbxproj")).toContain("Strip Local Network Keys for Release");
  });

  test("does not run in the background, open its folder to other apps or use iCloud", () => {
    const info = readPlist("Info.plist");
    expect(info.UIBackgroundModes).toBeUndefined();
    expect(info.UIFileSharingEnabled).toBeFalsy();
    expect(readPlist("Stanceline.entitlements")).toEqual({});
  });

  test("does not claim to be without encryption, since it brings its own for backups", () => {
    expect(readPlist("Info.plist")).not.toHaveProperty("ITSAppUsesNonExemptEncryption");
  });

  test("declares no tracking and no collected data", () => {
    const privacy = readPlist("PrivacyInfo.xcprivacy");
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    expect(privacy.NSPrivacyAccessedAPITypes).toHaveLength(4);
  });

  test("starts React Native from a scene, without which iOS 27 stops it at launch", () => {
    const { UISceneConfigurations } = readPlist("Info.plist").UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const sceneDelegate = release.read("node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift");
    expect(sceneDelegate).toContain(`@objc(${UISceneDelegateClassName})`);

    const appDelegate = release.read("ios/Stanceline/AppDelegate.swift");
    expect(appDelegate).toMatch(/class AppDelegate:.*ExpoReactNativeFactoryProvider/);
    expect(appDelegate).not.toContain("startReactNative");
  });

  test("marks its documents as excluded from backup before the app starts", () => {
    expect(release.read("ios/Stanceline/AppDelegate.swift")).toMatch(
      /\.documentDirectory[^]*isExcludedFromBackup = true[^]*ExpoReactNativeFactory\(/,
    );
  });
});

test("both releases carry the one build number that app.json states", () => {
  const { buildNumber } = JSON.parse(release.read("app.json")).expo.ios;
  expect(plist.parse(release.read("ios/Stanceline/Info.plist")).CFBundleVersion).toBe(buildNumber);
  expect(release.read("android/app/build.gradle")).toContain(`versionCode ${buildNumber}\n`);
});

// Expo's own choice, 4.5.1, erases by age: a photo goes back to an older zoom, or a dialog turns invisible.
test("Reanimated forgets a finished value only once React has it", () => {
  const updates = "node_modules/react-native-reanimated/Common/cpp/reanimated/Fabric/updates";
  const registry = release.read(`${updates}/AnimatedPropsRegistry.cpp`);
  expect(registry).toMatch(/if \(syncedTags_\.contains\(viewTag\)\) \{[^}]*updatesRegistry_\.erase/);
  expect(registry).not.toContain("removeUpdatesOlderThanTimestamp");
  expect(JSON.parse(release.read("package.json")).expo.install.exclude).toContain("react-native-reanimated");
});

test("neither release updates over the air", () => {
  expect(expoModules.modules.map((module) => module.packageName)).not.toContain("expo-updates");
  expect(plist.parse(release.read("ios/Stanceline/Supporting/Expo.plist")).EXUpdatesEnabled).toBe(false);
  const enabled = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    release.manifest,
    "expo.modules.updates.ENABLED",
  );
  expect(enabled).toBe("false");
});
