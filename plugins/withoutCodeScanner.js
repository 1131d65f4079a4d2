const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const ML_KIT_DOWNLOADS = "com.google.mlkit.vision.DEPENDENCIES";

// Even with its scanner compiled out, expo-camera's manifest asks Play services to download ML Kit at install.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application["meta-data"] ?? []).filter((item) => item.$["android:name"] !== ML_KIT_DOWNLOADS);
    application["meta-data"] = [...others, { $: { "android:name": ML_KIT_DOWNLOADS, "tools:node": "remove" } }];
    return mod;
  });
