import { simulation } from "../simulation";

// On a phone a permission changes while the app is away, so here too the app is told that it has come back.
simulation.subscribe((now, before) => {
  if (now.cameraPermission !== before.cameraPermission) document.dispatchEvent(new Event("visibilitychange"));
});

/** The dev drawer is this phone's Settings app. */
export const openSettings = async () => simulation.setState({ drawerOpen: true });
