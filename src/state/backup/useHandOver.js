import { colors } from "../../theme";
import counted from "../../utils/counted";
import { useApp } from "../AppContext";
import useSharing from "../sharing/useSharing";
import useDialogs from "../useDialogs";

const WAYS = [
  { value: "folder", icon: "folder-open", title: "Save to a folder", subtitle: "On this device, a drive or a card" },
  { value: "share", icon: "share-outline", title: "Share", subtitle: "Send it to another app or device" },
];

const UNPROTECTED_QUESTION = {
  icon: "lock-open",
  title: "Leave it unprotected?",
  message: "Anyone who gets the file can see every photo, video, name and note in it.",
  confirmLabel: "Leave unprotected",
  cancelLabel: "Set a password",
  danger: true,
};

const OFF_THE_DEVICE = "If that folder is on this device, keep a copy somewhere else too.";

const gapOf = (missing) =>
  missing ? ` ${counted(missing, "file is", "files are")} missing from this device and not in it.` : "";

// Neither system tells whether a shared file was saved, and a backup that is only believed to exist is worse than none.
const savedQuestion = (what, { missing }, isLast) => ({
  icon: "save",
  title: `Is ${what} saved?`,
  message: `Check that the file has arrived where you sent it.${gapOf(missing)}`,
  onBackdrop: null,
  buttons: [
    { label: isLast ? "Yes, it is saved" : "Yes, next part", value: "saved" },
    { label: "Share again", tone: "neutral", value: "share" },
    { label: "Save to a folder", tone: "neutral", value: "folder" },
    { label: "Cancel", tone: "plain" },
  ],
});

/**
 * Gives the function that asks for a password, writes a plan's zips one by one, and shares each or saves it to a folder.
 * Once all are saved it calls `onSaved` and says so.
 */
export default function useHandOver() {
  const { files, documents, haptics } = useApp().device;
  const dialogs = useDialogs();
  const { shareFile } = useSharing();

  return async function handOver({ parts }, { noun, failure, success, onSaved }) {
    const protection = await dialogs.password({
      isNew: true,
      title: `Protect ${noun}`,
      message: "Nobody can recover this password. Without it, the file cannot be opened.",
      mayGoWithout: () => dialogs.confirm(UNPROTECTED_QUESTION),
    });
    if (!protection) return;
    const pickFolder = () => dialogs.run({ failure }, documents.pickFolder);
    const way = await dialogs.choose({ title: `Where should ${noun} go?`, options: WAYS });
    let folder = way === "folder" && (await pickFolder());
    if (way !== "share" && !folder) return;

    async function deliver(file, what, isLast) {
      let answer = "share";
      while (!folder) {
        if (answer === "share" && !(await shareFile(file))) return false;
        answer = await dialogs.ask(savedQuestion(what, file, isLast));
        if (answer === "folder") folder = await pickFolder();
        else if (answer !== "share") return answer === "saved";
      }
      return dialogs.run({ busy: `Saving ${what}`, failure }, async () => {
        await documents.saveInto(folder, file.uri);
        return true;
      });
    }

    let missing = 0;
    for (const [index, write] of parts.entries()) {
      const what = parts.length > 1 ? `part ${index + 1} of ${parts.length}` : noun;
      const file = await dialogs.run({ busy: `Writing ${what}`, failure, cancellable: true }, (progress) =>
        write({ ...progress, password: protection.password }),
      );
      if (!file) return;
      const saved = await deliver(file, what, index === parts.length - 1);
      // A lone shared zip stays a while, since the receiving app may still be reading it. Parts can take all the room.
      if (!saved || folder || parts.length > 1) await files.remove(file.uri).catch(() => {});
      if (!saved) return;
      missing += file.missing ?? 0;
    }

    await onSaved?.();
    haptics.success();
    if (!folder) return dialogs.toast(success);
    const where = `${parts.length > 1 ? `Its ${parts.length} parts are` : "It is"} in the folder that you chose.`;
    const message = `${where} ${OFF_THE_DEVICE}${gapOf(missing)}`;
    dialogs.alert({ icon: "checkmark-circle", color: colors.success, title: success, message });
  };
}
