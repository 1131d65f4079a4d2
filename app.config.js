// app.json is the release configuration. A development build must also reach Metro, so its script opts in to the network.
const NETWORK = ["android.permission.INTERNET", "android.permission.ACCESS_NETWORK_STATE"];

// React Native's builds bundle ENTRY_FILE in place of index.js. That is the phone check, which installs as an app of its
// own, so that it neither replaces Stanceline nor sees its records.
const asCheck = (config) => ({
  ...config,
  name: `${config.name} Check`,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.check` },
  android: { ...config.android, package: `${config.android.package}.check` },
});

module.exports = ({ config }) => {
  if (process.env.ENTRY_FILE?.endsWith("check/onPhone.js")) return asCheck(config);
  if (process.env.STANCELINE_DEVELOPMENT !== "1") return config;
  const blockedPermissions = config.android.blockedPermissions.filter((name) => !NETWORK.includes(name));
  return { ...config, android: { ...config.android, blockedPermissions } };
};
