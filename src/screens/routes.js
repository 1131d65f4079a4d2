import AboutScreen from "./AboutScreen";
import BackupScreen from "./BackupScreen";
import CaptureScreen from "./CaptureScreen";
import ComparePickerScreen from "./ComparePickerScreen";
import ComparePreviewScreen from "./ComparePreviewScreen";
import CompareScreen from "./CompareScreen";
import CoverFacesScreen from "./CoverFacesScreen";
import ExportScreen from "./ExportScreen";
import ImageViewerScreen from "./ImageViewerScreen";
import LibraryScreen from "./LibraryScreen";
import MeasureScreen from "./MeasureScreen";
import LicencesScreen from "./LicencesScreen";
import PeopleScreen from "./PeopleScreen";
import PersonScreen from "./PersonScreen";
import SettingsScreen from "./SettingsScreen";
import VideoViewerScreen from "./VideoViewerScreen";
import VisitReportScreen from "./VisitReportScreen";
import VisitReviewScreen from "./VisitReviewScreen";
import VisitScreen from "./VisitScreen";

// On a stage, a drag from the edge moves the photo or a point, not the screen.
export const STAGE = { gestureEnabled: false };

export default {
  Library: { screen: LibraryScreen },
  Measure: { screen: MeasureScreen, options: STAGE },
  VideoViewer: { screen: VideoViewerScreen, options: STAGE },
  Capture: { screen: CaptureScreen, options: STAGE },
  ImageViewer: { screen: ImageViewerScreen, options: STAGE },
  Compare: { screen: CompareScreen, options: STAGE },
  ComparePicker: { screen: ComparePickerScreen },
  ComparePreview: { screen: ComparePreviewScreen, options: STAGE },
  CoverFaces: { screen: CoverFacesScreen, options: STAGE },
  Export: { screen: ExportScreen },
  People: { screen: PeopleScreen },
  Person: { screen: PersonScreen },
  Settings: { screen: SettingsScreen },
  Backup: { screen: BackupScreen },
  About: { screen: AboutScreen },
  Licences: { screen: LicencesScreen },
  Visit: { screen: VisitScreen, options: STAGE },
  VisitReview: { screen: VisitReviewScreen },
  VisitReport: { screen: VisitReportScreen },
};
