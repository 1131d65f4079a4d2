import { useNavigation } from "@react-navigation/native";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useImport from "../library/useImport";
import { SAVED } from "./createShotStore";

/** What the Capture screen's shutter and import disc do. Both end on the new record, in place of the camera. */
export default function useShutter(camera, { mode, personId }) {
  const { settings } = useApp().stores;
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const { importMedia } = useImport();
  const { perform, countDown, shoot, roomToRecord, record } = camera.getState();

  function open(media) {
    if (!media) return;
    if (camera.getState().leaving || !navigation.isFocused()) dialogs.toast(SAVED[media.type]);
    else navigation.replace(media.type === "video" ? "VideoViewer" : "Measure", { mediaId: media.id });
  }

  async function capture(signal) {
    if (mode === "video") await roomToRecord();
    await countDown(settings.getState().timerSeconds, signal);
    return mode === "photo" ? shoot({ personId }) : record({ personId }, signal);
  }

  const failure = `Could not save the ${mode}`;
  return {
    shoot: async () => open(await perform((signal) => dialogs.run({ failure }, () => capture(signal)))),
    importInstead: async () => open(await importMedia({ fields: { personId }, open: false })),
  };
}
