import mapValues from "lodash/mapValues";
import { useMemo } from "react";
import { createStore, useStore } from "zustand";
import { refuseForClient } from "../../storage/clientParts";
import { CancelledError } from "../../utils/errors";
import createAnalysisStore from "../visits/createAnalysisStore";

// The system's pickers show every picture and file on the phone, and its share sheet the owner's contacts.
function deviceForClient(device, { isOwner }) {
  const byOwner =
    (reason, call) =>
    async (...args) => {
      if (!(await isOwner(reason))) throw new CancelledError();
      return call(...args);
    };
  return {
    ...device,
    picker: { pickMedia: refuseForClient, pendingMedia: async () => [] },
    documents: mapValues(device.documents, () => refuseForClient),
    sharing: { ...device.sharing, share: byOwner("Share from Stanceline", device.sharing.share) },
    photoLibrary: { add: byOwner("Export to Photos", device.photoLibrary.add) },
  };
}

function appForClient(app, clientId) {
  const device = deviceForClient(app.device, app.stores.lock.getState());
  const storage = app.storage.forClient(clientId);
  const analysis = createAnalysisStore({ device, storage });
  // Photos that still wait to be measured wait for the owner.
  analysis.setState({ catchUp: async () => {} });
  const settings = createStore((set) => ({ ...app.stores.settings.getState(), update: async (patch) => set(patch) }));
  return { clientId, device, storage, stores: { ...app.stores, analysis, settings } };
}

/** The app as its screens get it. While it is shown to a client it has their `clientId`, and holds nobody else. */
export default function useShownApp(app) {
  const clientId = useStore(app.stores.lock, (lock) => lock.clientId);
  return useMemo(() => (clientId && app.storage ? appForClient(app, clientId) : app), [app, clientId]);
}
