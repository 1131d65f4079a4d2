import createSettingsStore from "./createSettingsStore";

/** The stores that live as long as the app. A screen's own state is created by that screen. */
export default async function createStores(storage, dialogs) {
  return { dialogs, settings: await createSettingsStore(storage, dialogs.getState().actions) };
}
