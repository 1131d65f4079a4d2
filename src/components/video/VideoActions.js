import { useNavigation } from "@react-navigation/native";
import { useApp } from "../../state/AppContext";
import useRecordActions from "../../state/library/useRecordActions";
import useExportCurves from "../../state/movement/useExportCurves";
import useDialogs from "../../state/useDialogs";
import { colors } from "../../theme";
import { asTurn } from "../../video/turn";
import IconButton from "../ui/IconButton";

/** The header's buttons. Beside a curve, Export takes Rotate's place, and Rotate goes into the menu. */
export default function VideoActions({ video, movement }) {
  const { media } = useApp().storage;
  const navigation = useNavigation();
  const { choose, run } = useDialogs();
  const { textOptions, remove } = useRecordActions();
  const exportCurves = useExportCurves(video, movement);
  const rotate = () =>
    run({ failure: "Could not rotate" }, () => media.update(video.id, { turnDeg: asTurn(video.turnDeg + 90) }));

  async function openMenu() {
    const forCurve = [
      { title: "Analyze again", subtitle: "Another stretch or person", icon: "pulse", value: movement.setUp },
      { title: "Hide movement", subtitle: "The whole video, without lines", icon: "eye-off", value: movement.hide },
      { title: "Rotate", subtitle: "A quarter turn clockwise", icon: "refresh", value: rotate },
    ];
    const leave = (deleted) => deleted && navigation.goBack();
    const options = [
      ...(movement.mode === "shown" ? forCurve : []),
      ...textOptions(video),
      { title: "Delete", icon: "trash", color: colors.danger, value: () => remove([video]).then(leave) },
    ];
    (await choose({ title: video.label || "Video", options }))?.();
  }

  const disabled = movement.mode === "running";
  return (
    <>
      {movement.mode === "off" && <IconButton label="Rotate" icon="refresh" tone="dark" onPress={rotate} />}
      {movement.mode === "shown" && (
        <IconButton label="Export curve" icon="share-outline" tone="dark" onPress={exportCurves} />
      )}
      <IconButton label="More" icon="ellipsis-horizontal" tone="dark" disabled={disabled} onPress={openMenu} />
    </>
  );
}
