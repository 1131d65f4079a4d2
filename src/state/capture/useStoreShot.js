import { isLevelled, levelFromRoll } from "../../measure/level";
import { useApp } from "../AppContext";
import useFlatten from "../flatten/useFlatten";

/** Gives a function that makes a record of a shot, with the overlays marked "save" drawn in. */
export default function useStoreShot() {
  const { device, storage, stores } = useApp();
  const flatten = useFlatten();

  return async function storeShot({ file, fields }, moreFields) {
    const { gridSave, guideSave } = stores.settings.getState();
    const level = levelFromRoll(fields);
    const overlaysBaked = { grid: gridSave, guide: guideSave && isLevelled(level) };
    const record = { ...fields, ...level, overlaysBaked, ...moreFields };
    let linedUri;
    try {
      if (overlaysBaked.grid || overlaysBaked.guide) linedUri = (await flatten("shot", { ...file, ...record })).uri;
      return await storage.media.addPhoto(linedUri ? { uri: linedUri } : file, record);
    } finally {
      await Promise.allSettled([file.uri, linedUri].filter(Boolean).map((uri) => device.files.remove(uri)));
    }
  };
}
