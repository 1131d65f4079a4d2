const fs = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const RULES_NAME = "no_data_extraction";
const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

// From Android 12, allowBackup="false" no longer stops the copy to a new phone.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

// The database and all media are under Documents. File operations can reset the mark, so each launch sets it.
const EXCLUDE_DOCUMENTS = `
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;
const LAUNCH = /didFinishLaunchingWithOptions[^{]*-> Bool \{/;

const withDocumentsExcluded = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents.replace(EXCLUDE_DOCUMENTS, "");
    if (!LAUNCH.test(source)) throw new Error("Records would enter iCloud: AppDelegate's launch method was not found.");
    mod.modResults.contents = source.replace(LAUNCH, (opening) => opening + EXCLUDE_DOCUMENTS);
    return mod;
  });

module.exports = (config) => withPlugins(config, [withRulesFile, withRulesInManifest, withDocumentsExcluded]);
