// What can be flattened, by name. Each sizes itself with `toPoints`, shows photos with FlatPhoto, and is evaluated at
// its first use.
export default {
  comparison: () => require("../compare/ComparisonRender").default,
  measurement: () => require("../images/MeasurementRender").default,
  outlines: () => require("../compare/Outlines").OutlinesRender,
  photo: () => require("../images/RenderPhoto").default,
  shot: () => require("../capture/ShotWithLines").default,
};
