import { useNavigation } from "@react-navigation/native";
import useRecordActions from "../../state/library/useRecordActions";
import useDialogs from "../../state/useDialogs";
import { colors } from "../../theme";
import IconButton from "../ui/IconButton";

export default function VideoMenuButton({ video, movement }) {
  const navigation = useNavigation();
  const { choose } = useDialogs();
  const { textOptions, remove } = useRecordActions();

  async function openMenu() {
    const forCurve = [
      { title: "Analyze again", subtitle: "Another stretch or person", icon: "pulse", value: movement.setUp },
      { title: "Hide movement", subtitle: "The whole video, without lines", icon: "eye-off", value: movement.hide },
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
  return <IconButton label="More" icon="ellipsis-horizontal" tone="dark" disabled={disabled} onPress={openMenu} />;
}
