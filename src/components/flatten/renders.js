// What can be flattened, by name. Each sizes itself with `toPoints`, shows photos with FlatPhoto, and is evaluated at
// its first use.
export default {
  comparison: () => require("../compare/ComparisonSheet").default,
  measurement: () => require("../images/MeasurementSheet").default,
  photo: () => require("../images/SheetPhoto").default,
  shot: () => require("../capture/ShotWithLines").default,
};
