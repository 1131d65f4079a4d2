import LibraryScreen from "./LibraryScreen";
import VideoViewerScreen from "./VideoViewerScreen";

// On a stage, a drag from the edge moves the photo or a point, not the screen.
export const STAGE = { gestureEnabled: false };

export default {
  Library: { screen: LibraryScreen },
  VideoViewer: { screen: VideoViewerScreen, options: STAGE },
};
