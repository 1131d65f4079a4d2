import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import useRecordActions from "../../state/library/useRecordActions";
import { RECORD_WORDS } from "../../state/library/wording";
import useDialogs from "../../state/useDialogs";
import { colors } from "../../theme";
import { formatTakenAt } from "../../utils/dates";
import PersonPickerModal from "../people/PersonPickerModal";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Text from "../ui/Text";
import ActionBar from "./ActionBar";
import { RecordDateModal } from "./DateModal";

export function AssignModal({ records, onDone, onClose }) {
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

/** What a long press offers for a record. */
export function RecordMenu({ record, onClose }) {
  const navigation = useNavigation();
  const actions = useRecordActions();
  const [step, setStep] = useState("menu");
  const closeAnd = (act) => () => {
    onClose();
    act(record);
  };

  if (step === "assign") return <AssignModal records={[record]} onDone={onClose} onClose={onClose} />;
  if (step === "date") return <RecordDateModal records={[record]} onClose={onClose} />;
  return (
    <ChooserModal
      title={record.label ?? RECORD_WORDS[record.type].title}
      message={[record.personName, formatTakenAt({ ...record, capturedAt: record.date })].filter(Boolean).join(" · ")}
      onClose={onClose}
    >
      {record.note && (
        <Text variant="caption" centered numberOfLines={3}>
          {record.note}
        </Text>
      )}
      {actions.textOptions(record).map(({ value, ...card }) => (
        <ChooserCard key={card.icon} {...card} onPress={closeAnd(value)} />
      ))}
      <ChooserCard icon="person" title="Assign to person" onPress={() => setStep("assign")} />
      {record.type !== "image" && (
        <ChooserCard
          icon="calendar"
          title={record.undated ? "Set date" : "Change date"}
          onPress={() => setStep("date")}
        />
      )}
      {record.personId && (
        <ChooserCard
          icon="trending-up"
          title="Progress"
          onPress={closeAnd(({ personId }) => navigation.navigate("Person", { personId }))}
        />
      )}
      {record.visitId && (
        <ChooserCard
          icon="body"
          title="Open visit"
          onPress={closeAnd(({ visitId }) => navigation.navigate("VisitReview", { visitId }))}
        />
      )}
      <ChooserCard
        icon="trash"
        color={colors.danger}
        title="Delete"
        onPress={closeAnd(() => actions.remove([record]))}
      />
    </ChooserModal>
  );
}

const takenAt = (record) => (record.snapshot ?? record).capturedAt;

/** What can be done to the selected records of the list that `filter` gives. */
export function SelectionBar({ records, filter, onDone, onCover }) {
  const navigation = useNavigation();
  const { remove } = useRecordActions();
  const [editing, setEditing] = useState(null);
  const none = records.length === 0;

  function compare() {
    const [left, right] = [...records]
      .sort((a, b) => takenAt(a).localeCompare(takenAt(b)))
      .map(({ id, type }) => ({ id, type }));
    onDone();
    navigation.navigate("Compare", { left, right });
  }

  function analyze() {
    onDone();
    navigation.navigate("AnalyzeSeveral", { mediaIds: records.map(({ id }) => id) });
  }

  const actions = [
    {
      label: "Assign",
      "aria-label": "Assign to person",
      icon: "person",
      disabled: none,
      onPress: () => setEditing("person"),
    },
    filter.undated && { label: "Set date", icon: "calendar", disabled: none, onPress: () => setEditing("date") },
    filter.type === "photo" && { label: "Analyze", icon: "body", disabled: none, onPress: analyze },
    !filter.undated && {
      label: "Compare",
      icon: "git-compare",
      disabled: records.length !== 2,
      onPress: compare,
    },
    {
      label: "Delete",
      icon: "trash",
      tone: "plainDanger",
      disabled: none,
      onPress: async () => (await remove(records)) && onDone(),
    },
  ].filter(Boolean);
  const modal = { records, onDone, onClose: () => setEditing(null) };
  return (
    <>
      <ActionBar actions={actions} onCover={onCover} />
      {editing === "person" && <AssignModal {...modal} />}
      {editing === "date" && <RecordDateModal {...modal} />}
    </>
  );
}
