import useRecordActions from "../../state/library/useRecordActions";
import useDialogs from "../../state/useDialogs";
import PersonPickerModal from "../people/PersonPickerModal";

export default function AssignModal({ records, onDone, onClose }) {
  const { assign } = useRecordActions();
  const { toast } = useDialogs();
  const owners = new Set(records.map((record) => record.personId));

  async function choose(person) {
    if (!(await assign(records, person?.id ?? null))) return;
    toast(person ? `Assigned to ${person.name}` : "No longer assigned");
    onDone();
  }

  return (
    <PersonPickerModal
      visible
      title="Assign to person"
      noneLabel={records.some((record) => record.personId) ? "Nobody" : undefined}
      selectedId={owners.size === 1 ? records[0].personId : undefined}
      onChoose={choose}
      onClose={onClose}
    />
  );
}
