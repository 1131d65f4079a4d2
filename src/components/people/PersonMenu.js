import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useApp } from "../../state/AppContext";
import useImport from "../../state/library/useImport";
import useLock from "../../state/lock/useLock";
import useHeightOption from "../../state/people/useHeightOption";
import usePersonActions from "../../state/people/usePersonActions";
import useDialogs from "../../state/useDialogs";
import { formatDate } from "../../utils/dates";
import DateModal from "../library/DateModal";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ChooserModal from "../ui/ChooserModal";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import RecordNumberModal from "./RecordNumberModal";

function ConsentModal({ person: { id, consentAt }, onClose }) {
  const { people } = useApp().storage;
  const dialogs = useDialogs();
  const save = (date) => people.update(id, { consentAt: date });
  const remove = () => dialogs.run({ failure: "Could not remove the date" }, () => save(null).then(onClose));
  return (
    <DateModal
      title="Consent date"
      message="When they agreed to photos being taken and kept."
      value={consentAt ?? new Date()}
      save={save}
      onClose={onClose}
    >
      {consentAt && <Button size="compact" tone="plainDanger" label="Remove the date" onPress={remove} />}
    </DateModal>
  );
}

/** The More button of a person's page, with its menu and the dialogs that this leads to. */
export default function PersonMenu({ person, contents }) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const actions = usePersonActions();
  const { importMedia } = useImport();
  const height = useHeightOption(person);
  const showToClient = useLock((lock) => lock.showToClient);
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const closeAnd = (action) => () => {
    close();
    action();
  };

  const fields = { personId: person.id };
  const remove = async () => (await actions.remove(person, contents)) && navigation.goBack();
  const sections = {
    Add: [
      { icon: "body", title: "Choose other tests", value: () => navigation.navigate("NewVisit", fields) },
      { icon: "keypad", title: "Type a goniometer reading", value: () => dialogs.typeReading({ reading: fields }) },
      { icon: "camera", title: "Take a photo", value: () => navigation.navigate("Capture", fields) },
      { icon: "images", title: "Import a photo or video", value: () => importMedia({ fields }) },
      { icon: "duplicate", title: "Import several", value: () => navigation.navigate("ImportSeveral", fields) },
    ],
    Show: [
      { icon: "eye", title: "Show to client", value: () => showToClient(person.id) },
      { icon: "grid", title: "Show in Library", value: () => navigation.popTo("Library", fields) },
    ],
    Details: [
      ...actions.textOptions(person),
      height,
      { icon: "id-card", title: "Record number", subtitle: person.recordNumber, value: () => setOpen("number") },
      {
        icon: "shield-checkmark",
        title: "Consent date",
        subtitle: person.consentAt && formatDate(person.consentAt),
        value: () => setOpen("consent"),
      },
    ],
  };

  return (
    <>
      <IconButton label="More" icon="ellipsis-horizontal" onPress={() => setOpen("menu")} />
      {open === "menu" && (
        <ChooserModal title={person.name} onClose={close}>
          {Object.entries(sections).map(([title, options]) => (
            <Card rows key={title} title={title}>
              {options.map(({ value, ...row }) => (
                <Row key={row.icon} {...row} onPress={closeAnd(value)} />
              ))}
            </Card>
          ))}
          <Button label="Delete person" tone="plainDanger" onPress={closeAnd(remove)} />
        </ChooserModal>
      )}
      {open === "number" && <RecordNumberModal person={person} onClose={close} />}
      {open === "consent" && <ConsentModal person={person} onClose={close} />}
    </>
  );
}
