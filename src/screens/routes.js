const VIEWERS = {
  photo: (mediaId) => ["Measure", { mediaId }],
  video: (mediaId) => ["VideoViewer", { mediaId }],
  image: (imageId) => ["ImageViewer", { imageId }],
};

/** The route and params that open a record. */
export const viewerOf = ({ type, id }) => VIEWERS[type](id);

// On a stage, a drag from the edge moves the photo or a point, not the screen.
const STAGE = { gestureEnabled: false };

// A screen's code and libraries are evaluated when it is first opened, not at start-up.
export default {
  Library: { getComponent: () => require("./LibraryScreen").default },
  ImportSeveral: { getComponent: () => require("./ImportSeveralScreen").default },
  AnalyzeSeveral: { getComponent: () => require("./AnalyzeSeveralScreen").default },
  Measure: { getComponent: () => require("./MeasureScreen").default, options: STAGE },
  VideoViewer: { getComponent: () => require("./VideoViewerScreen").default, options: STAGE },
  Capture: { getComponent: () => require("./CaptureScreen").default, options: STAGE },
  ImageViewer: { getComponent: () => require("./ImageViewerScreen").default, options: STAGE },
  Compare: { getComponent: () => require("./CompareScreen").default, options: STAGE },
  ComparePicker: { getComponent: () => require("./ComparePickerScreen").default },
  ComparePreview: { getComponent: () => require("./ComparePreviewScreen").default, options: STAGE },
  ThenAndNow: { getComponent: () => require("./ThenAndNowScreen").default },
  CoverFaces: { getComponent: () => require("./CoverFacesScreen").default, options: STAGE },
  Export: { getComponent: () => require("./ExportScreen").default },
  People: { getComponent: () => require("./PeopleScreen").default },
  Person: { getComponent: () => require("./PersonScreen").default },
  Refine: { getComponent: () => require("./RefineScreen").default, options: STAGE },
  Settings: { getComponent: () => require("./SettingsScreen").default },
  Backup: { getComponent: () => require("./BackupScreen").default },
  About: { getComponent: () => require("./AboutScreen").default },
  Licences: { getComponent: () => require("./LicencesScreen").default },
  NewVisit: { getComponent: () => require("./NewVisitScreen").default },
  SelfCheck: { getComponent: () => require("./SelfCheckScreen").default },
  Visit: { getComponent: () => require("./VisitScreen").default, options: STAGE },
  VisitReview: { getComponent: () => require("./VisitReviewScreen").default },
  VisitPhotoPicker: { getComponent: () => require("./VisitPhotoPickerScreen").default },
  ProgressReport: { getComponent: () => require("./ProgressReportScreen").default },
  MeasurementReport: { getComponent: () => require("./MeasurementReportScreen").default },
  MovementReport: { getComponent: () => require("./MovementReportScreen").default },
  VisitReport: { getComponent: () => require("./VisitReportScreen").default },
};
