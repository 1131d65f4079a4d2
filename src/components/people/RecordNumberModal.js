import { useState } from "react";
import { PERSON } from "../../model/records";
import { useApp } from "../../state/AppContext";
import { UserError } from "../../utils/errors";
import PromptModal from "../dialogs/PromptModal";
import Card from "../ui/Card";
import SwitchRow from "../ui/SwitchRow";

/** A person's record number, and whether what is shared about them goes by it. */
export default function RecordNumberModal({ person, onClose }) {
  const { people } = useApp().storage;
  const [byNumber, setByNumber] = useState(person.byNumber);

  async function save(recordNumber) {
    if (byNumber && !recordNumber) throw new UserError("Enter the number that stands in for the name.");
    await people.update(person.id, { recordNumber, byNumber });
  }

  return (
    <PromptModal
      title="Record number"
      label="Record number"
      value={person.recordNumber}
      maxLength={PERSON.recordNumber.max}
      autoCapitalize="characters"
      autoCorrect={false}
      save={save}
      onAnswer={onClose}
    >
      <Card rows>
        <SwitchRow
          title="Leave the name out"
          subtitle="Of their reports and exports, and the files’ names"
          value={byNumber}
          onChange={setByNumber}
        />
      </Card>
    </PromptModal>
  );
}
