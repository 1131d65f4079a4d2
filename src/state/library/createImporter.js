import { explainIfFull, requireRoom } from "../../storage/space";
import { UserError } from "../../utils/errors";
import storeVideo from "../video/storeVideo";

// A picker takes a moment to cover the button that opened it.
const OPENING_MS = 1000;

const ACCESS_QUESTION = {
  icon: "images",
  title: "No access to your photos",
  message:
    "Photo access is limited or denied. Stanceline needs only the one photo or video that you choose. " +
    "Choose it again, or allow access in your phone’s Settings.",
  confirmLabel: "Choose again",
};

const UNREADABLE =
  "This file is not a photo or video that can be read. If it is kept in the cloud, download it to this device first.";

const isRefusal = (error) => /permission|authori[sz]/i.test(`${error.code} ${error.message}`);

export default function createImporter({ device, storage, dialogs, navigation }) {
  let openedAt = 0;

  async function pick(videos) {
    try {
      openedAt = Date.now();
      return await device.picker.pickMedia({ videos }).finally(() => (openedAt = 0));
    } catch (cause) {
      if (isRefusal(cause)) return (await dialogs.confirm(ACCESS_QUESTION)) ? pick(videos) : null;
      // The picker copies the file before we see it, and does not always say why that failed.
      await requireRoom(device.files);
      const explained = explainIfFull(cause);
      throw explained instanceof UserError ? explained : new UserError(UNREADABLE, { cause });
    }
  }

  // The picker's copy still has the location in it, so it goes at once.
  const storePhoto = (asset, fields) =>
    storage.media.addPhoto(asset, fields).finally(() => device.files.remove(asset.uri).catch(() => {}));

  async function store(asset, { fields, open = true } = {}) {
    if (!asset) return undefined;
    const record = await dialogs.run({ busy: `Importing ${asset.type}`, failure: "Could not import" }, () =>
      asset.type === "video" ? storeVideo({ device, storage }, asset.uri, fields) : storePhoto(asset, fields),
    );
    if (record && open) navigation.navigate(asset.type === "video" ? "VideoViewer" : "Measure", { mediaId: record.id });
    return record;
  }

  const receive = (picking) => dialogs.run({ failure: "Could not import" }, picking);

  return {
    async importMedia(options = {}) {
      if (Date.now() - openedAt < OPENING_MS) return undefined;
      return store(await receive(() => pick(!options.photosOnly)), options);
    },

    /** Android may close the app while the picker is open, and hands over the choice at the next start. */
    finishInterrupted: async () => store(await receive(device.picker.pendingMedia)),
  };
}
