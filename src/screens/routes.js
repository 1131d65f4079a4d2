import LibraryScreen from "./LibraryScreen";

// On a stage, a drag from the edge moves the photo or a point, not the screen.
export const STAGE = { gestureEnabled: false };

export default {
  Library: { screen: LibraryScreen },
};
