import { useStore } from "zustand";
import { colors } from "../../theme";
import { formatDateTime } from "../../utils/dates";
import { fileName } from "../../utils/fileName";
import { useApp } from "../AppContext";
import useSharing from "../sharing/useSharing";
import useDialogs from "../useDialogs";
import { causeOf } from "./createShotStore";
import { hasLines } from "./storeShot";

const WORDS = {
  photo: { name: "Photo", icon: "image", title: "Photo not saved yet", discard: "Discard this photo?" },
  video: { name: "Video", icon: "videocam", title: "Video not saved yet", discard: "Discard this video?" },
};
const NO_LINES = { overlaysBaked: { grid: false, guide: false } };

const takenText = ({ fields: { capturedAt } }) => capturedAt && `Taken ${formatDateTime(capturedAt)}`;

/** The Library's reminder of shots that could not be saved, as Chip props, or null. */
export default function useShotReminder() {
  const { device, stores } = useApp();
  const dialogs = useDialogs();
  const { shareFile } = useSharing();
  const { waiting, retry, discard } = useStore(stores.shots);
  const failed = waiting.filter(({ error }) => error);
  if (failed.length === 0) return null;

  const tryAgain = (shots, fields) =>
    dialogs.run({ busy: "Saving", failure: "Still not saved" }, () =>
      Promise.all(shots.map((shot) => retry(shot, fields))),
    );

  async function share({ path, cameraUri, fields }) {
    const name = fileName(
      ["Stanceline", fields.capturedAt && new Date(fields.capturedAt)],
      (path ?? cameraUri).split(".").pop(),
    );
    await shareFile({ uri: path ? await device.files.uriOf(path) : cameraUri, name });
  }

  async function confirmDiscard(shot) {
    const question = { title: WORDS[shot.type].discard, message: "This cannot be undone.", confirmLabel: "Discard" };
    if (!(await dialogs.confirm({ ...question, danger: true }))) return;
    await dialogs.run({ failure: "Could not discard" }, () => discard(shot));
  }

  const offer = async ({ options, ...words }) =>
    (await dialogs.choose({ ...words, options: options.filter(Boolean) }))?.();

  const openOne = (shot) =>
    offer({
      title: WORDS[shot.type].title,
      message: [takenText(shot), causeOf(shot.error)].filter(Boolean).join(". "),
      options: [
        { title: "Try again", icon: "refresh", value: () => tryAgain([shot]) },
        hasLines(shot) && { title: "Save without lines", icon: "image", value: () => tryAgain([shot], NO_LINES) },
        { title: "Share the file", icon: "share-outline", value: () => share(shot) },
        { title: "Discard", icon: "trash", color: colors.danger, value: () => confirmDiscard(shot) },
      ],
    });

  const look = { icon: "alert-circle", tone: "caution" };
  if (failed.length === 1) return { ...look, label: WORDS[failed[0].type].title, onPress: () => openOne(failed[0]) };

  const title = `${failed.length} captures not saved yet`;
  const each = failed.map((shot) => {
    const { name, icon } = WORDS[shot.type];
    return { title: name, subtitle: takenText(shot), icon, value: () => openOne(shot) };
  });
  const all = { title: "Try all again", icon: "refresh", value: () => tryAgain(failed) };
  return { ...look, label: title, onPress: () => offer({ title, options: [all, ...each] }) };
}
