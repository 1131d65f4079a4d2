/**
 * Gives what `load()` requires, or throws its error. A library sets up its native side as it is imported, and Metro
 * reports a failure of that as fatal, which would close the app, instead of throwing it to the caller.
 */
export function loadLibrary(load) {
  const usualHandler = ErrorUtils.getGlobalHandler();
  let failure;
  ErrorUtils.setGlobalHandler((error) => (failure = error));
  try {
    const library = load();
    if (failure) throw failure;
    return library;
  } finally {
    ErrorUtils.setGlobalHandler(usualHandler);
  }
}

export const loadSkia = () => loadLibrary(() => require("@shopify/react-native-skia"));
