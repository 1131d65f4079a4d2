import { useNavigation } from "@react-navigation/native";
import storeVideo from "../video/storeVideo";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useImport from "../library/useImport";
import useStoreShot from "./useStoreShot";

/** What the Capture screen's shutter and import disc do. Both end on the new record, in place of the camera. */
export default function useShutter(camera, { mode, personId }) {
  const app = useApp();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const storeShot = useStoreShot();
  const { importMedia } = useImport();
  const { perform, countDown, takePhoto, record } = camera.getState();

  function open(media) {
    if (!media) return;
    const isVideo = media.type === "video";
    if (camera.getState().leaving || !navigation.isFocused()) dialogs.toast(isVideo ? "Video saved" : "Photo saved");
    else navigation.replace(isVideo ? "VideoViewer" : "Measure", { mediaId: media.id });
  }

  async function capture(signal) {
    await countDown(app.stores.settings.getState().timerSeconds, signal);
    if (mode === "photo") return storeShot(await takePhoto(), { personId });
    const { file, fields } = await record(signal);
    return storeVideo(app, file.uri, { ...fields, personId });
  }

  const failure = `Could not save the ${mode}`;
  return {
    shoot: async () => open(await perform((signal) => dialogs.run({ failure }, () => capture(signal)))),
    importInstead: async () => open(await importMedia({ fields: { personId }, open: false })),
  };
}
