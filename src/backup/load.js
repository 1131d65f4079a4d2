/** The backup's entry points. Its zip and schema libraries are large, so they are kept off the start-up path. */
export default function loadBackup() {
  return {
    copyPicked: require("./copyPicked").default,
    openBackup: require("./openBackup").default,
    planBackup: require("./planBackup").default,
    planRescue: require("./planRescue").default,
  };
}
