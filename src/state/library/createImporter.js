import { explainIfFull, requireRoom } from "../../storage/space";
import { UserError } from "../../utils/errors";
import storeVideo from "../video/storeVideo";

// Android's picker allows no more.
export const MOST_AT_ONCE = 100;

// A picker takes a moment to cover the button that opened it.
const OPENING_MS = 1000;

const ACCESS_QUESTION = {
  icon: "images",
  title: "No access to your photos",
  message:
    "Photo access is limited or denied. Stanceline needs only what you choose. " +
    "Choose it again, or allow access in your phone’s Settings.",
  confirmLabel: "Choose again",
};

const UNREADABLE = {
  one: "This file is not a photo or video that can be read. If it is kept in the cloud, download it to this device first.",
  several:
    "Your phone could not hand over all of these photos. If some are kept in the cloud, download them to this device " +
    "first, or choose fewer at a time.",
};

const isRefusal = (error) => /permission|authori[sz]/i.test(`${error.code} ${error.message}`);

/** The day of an import is never taken for the day of the shot. Storage uses the file's own date if it has one. */
export const importedFields = (fields) => ({ undated: !fields?.capturedAt, ...fields });

/** The picker's copy still has the location in it, so it goes as soon as it can. */
export const discardCopy = (device, asset) => device.files.remove(asset.uri).catch(() => {});

export default function createImporter({ device, storage, dialogs, navigation }) {
  let openedAt = 0;

  async function pick(openPicker, unreadable) {
    try {
      openedAt = Date.now();
      return await openPicker().finally(() => (openedAt = 0));
    } catch (cause) {
      if (isRefusal(cause)) return (await dialogs.confirm(ACCESS_QUESTION)) ? pick(openPicker, unreadable) : [];
      // The picker copies the file before we see it, and does not always say why that failed.
      await requireRoom(device.files);
      const explained = explainIfFull(cause);
      throw explained instanceof UserError ? explained : new UserError(unreadable, { cause });
    }
  }

  const receive = async (...picking) =>
    (await dialogs.run({ failure: "Could not import" }, () => pick(...picking))) ?? [];

  const storeAsset = (asset, fields) =>
    asset.type === "video"
      ? storeVideo({ device, storage }, asset.uri, fields)
      : storage.media.addPhoto(asset, fields).finally(() => discardCopy(device, asset));

  async function store(asset, { fields, open = true } = {}) {
    if (!asset) return undefined;
    const isVideo = asset.type === "video";
    const words = { busy: isVideo ? "Importing video" : "Importing photo", failure: "Could not import" };
    const record = await dialogs.run(words, () => storeAsset(asset, importedFields(fields)));
    if (record && open) navigation.navigate(isVideo ? "VideoViewer" : "Measure", { mediaId: record.id });
    return record;
  }

  async function pickWithinLimit() {
    const assets = await device.picker.pickMedia({ videos: false, most: MOST_AT_ONCE });
    if (assets.length <= MOST_AT_ONCE) return assets;
    await Promise.all(assets.map((asset) => discardCopy(device, asset)));
    throw new UserError(`You chose ${assets.length} photos. Choose at most ${MOST_AT_ONCE} at a time.`);
  }

  return {
    /** Picks one file, stores it with the `fields` and, unless `open` is false, opens it. Gives the record, if any. */
    async importMedia({ photosOnly, ...options } = {}) {
      if (Date.now() - openedAt < OPENING_MS) return undefined;
      const [asset] = await receive(() => device.picker.pickMedia({ videos: !photosOnly }), UNREADABLE.one);
      return store(asset, options);
    },

    /** The picker's copies of several photos, which the caller stores and discards. */
    pickSeveral: () => receive(pickWithinLimit, UNREADABLE.several),

    /** Android may close the app while the picker is open, and hands over the choice at the next start. */
    async finishInterrupted() {
      const assets = await receive(device.picker.pendingMedia, UNREADABLE.several);
      // Whose they are was lost with the app, so several wait to be told.
      return assets.length > 1 ? navigation.navigate("ImportSeveral", { waiting: assets }) : store(assets[0]);
    },
  };
}
