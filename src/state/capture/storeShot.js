import inspectPhoto from "../../storage/photoFile/inspectPhoto";
import { requireRoom } from "../../storage/space";
import { addVideoFile } from "../video/storeVideo";

// iOS can return a blank picture of a much larger view.
const LINED_PHOTO = { longSide: 2400, quality: 0.95 };

export const hasLines = ({ fields: { overlaysBaked } }) => Boolean(overlaysBaked?.grid || overlaysBaked?.guide);

async function addWithLines({ device: { files, resizer }, storage, stores }, shot, uri) {
  // The drawn copy has no tags.
  const { fovDeg } = await inspectPhoto(files, { uri });
  const upright = await resizer.toJpeg(uri, LINED_PHOTO);
  let lined;
  try {
    lined = await stores.flatten.getState().flatten("shot", { ...shot.fields, ...upright });
    return await storage.media.addPhoto({ uri: lined.uri, shot }, { ...shot.fields, fovDeg });
  } finally {
    await Promise.allSettled([upright, lined].map((copy) => copy && files.remove(copy.uri)));
  }
}

/** Gives the record of a kept shot, made now unless an earlier attempt got that far. The shot is left as it is. */
export default async function storeShot(app, shot) {
  const { device, storage } = app;
  const stored = await storage.media.get(shot.id);
  if (stored) return stored;
  await requireRoom(device.files);
  const uri = await device.files.uriOf(shot.path);
  if (shot.type === "video") return addVideoFile(app, { uri, shot }, shot.fields);
  return hasLines(shot) ? addWithLines(app, shot, uri) : storage.media.addPhoto({ uri, shot }, shot.fields);
}
