// app.json is the release configuration. A development build must also reach Metro, so its script opts in to the network.
const NETWORK = ["android.permission.INTERNET", "android.permission.ACCESS_NETWORK_STATE"];

module.exports = ({ config }) => {
  if (process.env.STANCELINE_DEVELOPMENT !== "1") return config;
  const blockedPermissions = config.android.blockedPermissions.filter((name) => !NETWORK.includes(name));
  return { ...config, android: { ...config.android, blockedPermissions } };
};
