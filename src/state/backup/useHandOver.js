import counted from "../../utils/counted";
import { useApp } from "../AppContext";
import useSharing from "../sharing/useSharing";
import useDialogs from "../useDialogs";

// Neither system tells whether a shared file was saved, and a backup that is only believed to exist is worse than none.
function savedQuestion(what, { missing }, isLast) {
  const gap = missing ? ` ${counted(missing, "file is", "files are")} missing from this device and not in it.` : "";
  return {
    icon: "save",
    title: `Is ${what} saved?`,
    message: `Check that the file has arrived where you sent it.${gap}`,
    onBackdrop: null,
    buttons: [
      { label: isLast ? "Yes, it is saved" : "Yes, next part", value: "saved" },
      { label: "Share again", tone: "neutral", value: "again" },
      { label: "Cancel", tone: "plain" },
    ],
  };
}

/** Gives the function that writes a plan's zips one by one and shares each. It tells whether all were saved. */
export default function useHandOver() {
  const { files } = useApp().device;
  const dialogs = useDialogs();
  const { shareFile } = useSharing();

  return async function handOver({ parts }, { noun, failure }) {
    for (const [index, write] of parts.entries()) {
      const what = parts.length > 1 ? `part ${index + 1} of ${parts.length}` : noun;
      const isLast = index === parts.length - 1;
      const file = await dialogs.run({ busy: `Writing ${what}`, failure, cancellable: true }, write);
      let answer = file && "again";
      while (answer === "again")
        answer = (await shareFile(file)) && (await dialogs.ask(savedQuestion(what, file, isLast)));
      // A lone saved zip stays a while, since the receiving app may still be reading it. Parts can take all the room.
      if (file && (answer !== "saved" || parts.length > 1)) await files.remove(file.uri).catch(() => {});
      if (answer !== "saved") return false;
    }
    return true;
  };
}
