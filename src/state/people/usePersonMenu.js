import { useNavigation } from "@react-navigation/native";
import { colors } from "../../theme";
import { formatDate } from "../../utils/dates";
import useImport from "../library/useImport";
import useLock from "../lock/useLock";
import useDialogs from "../useDialogs";
import useHeightOption from "./useHeightOption";
import usePersonActions from "./usePersonActions";

/** Gives the function that opens the Person screen's menu. `edit(field)` opens the dialog for that field. */
export default function usePersonMenu(person, contents, edit) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const actions = usePersonActions();
  const { importMedia } = useImport();
  const height = useHeightOption(person);
  const showToClient = useLock((lock) => lock.showToClient);

  return async function openMenu() {
    const fields = { personId: person.id };
    const remove = async () => (await actions.remove(person, contents)) && navigation.goBack();
    const chosen = await dialogs.choose({
      title: person.name,
      options: [
        { icon: "body", title: "Choose other tests", value: () => navigation.navigate("NewVisit", fields) },
        { icon: "camera", title: "Take a photo", value: () => navigation.navigate("Capture", fields) },
        { icon: "images", title: "Import a photo or video", value: () => importMedia({ fields }) },
        { icon: "duplicate", title: "Import several", value: () => navigation.navigate("ImportSeveral", fields) },
        { icon: "keypad", title: "Type a goniometer reading", value: () => dialogs.typeReading({ reading: fields }) },
        { icon: "grid", title: "Show in Library", value: () => navigation.popTo("Library", fields) },
        { icon: "eye", title: "Show to client", value: () => showToClient(person.id) },
        ...actions.textOptions(person),
        height,
        { icon: "id-card", title: "Record number", subtitle: person.recordNumber, value: () => edit("recordNumber") },
        {
          icon: "shield-checkmark",
          title: "Consent date",
          subtitle: person.consentAt && formatDate(person.consentAt),
          value: () => edit("consentAt"),
        },
        { icon: "trash", color: colors.danger, title: "Delete person", value: remove },
      ],
    });
    await chosen?.();
  };
}
