import createSettingsStore from "./createSettingsStore";
import createCoverStore from "./faces/createCoverStore";

/** The stores that live as long as the app. A screen's own state is created by that screen. */
export default async function createStores(storage, dialogs) {
  return {
    dialogs,
    covers: createCoverStore(),
    settings: await createSettingsStore(storage, dialogs.getState().actions),
  };
}
