const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// On a phone set to Arabic or Hebrew, React Native would swap left and right: the photo would move, but not its lines.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:supportsRtl"] = "false";
    return mod;
  });
