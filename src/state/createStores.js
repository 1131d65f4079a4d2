import createShotStore from "./capture/createShotStore";
import createSettingsStore from "./createSettingsStore";
import createCoverStore from "./faces/createCoverStore";
import createFlattenStore from "./flatten/createFlattenStore";
import adoptLatePhoto from "./visits/adoptLatePhoto";
import createAnalysisStore from "./visits/createAnalysisStore";

/** The stores that live as long as the app. A screen's own state is created by that screen. */
export default async function createStores({ device, storage }, dialogs) {
  const stores = {
    dialogs,
    analysis: createAnalysisStore({ device, storage }),
    covers: createCoverStore(device),
    flatten: createFlattenStore(device),
    settings: await createSettingsStore(storage, dialogs.getState().actions),
  };
  const app = { device, storage, stores };
  stores.shots = createShotStore(app, {
    onVisitShot: stores.analysis.getState().startOnShot,
    onLatePhoto: (photo, forVisit) => adoptLatePhoto(app, photo, forVisit),
  });
  return stores;
}
