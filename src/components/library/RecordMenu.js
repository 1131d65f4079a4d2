import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { RECORD_NOUNS } from "../../state/library/deletionQuestion";
import useRecordActions from "../../state/library/useRecordActions";
import { colors } from "../../theme";
import { capitalise } from "../../utils/capitalise";
import { formatDateTime } from "../../utils/dates";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Text from "../ui/Text";
import AssignModal from "./AssignModal";
import DateModal from "./DateModal";

/** What a long press offers for a record. */
export default function RecordMenu({ record, onClose }) {
  const navigation = useNavigation();
  const actions = useRecordActions();
  const [step, setStep] = useState("menu");
  const closeAnd = (act) => () => {
    onClose();
    act(record);
  };

  if (step === "assign") return <AssignModal records={[record]} onDone={onClose} onClose={onClose} />;
  if (step === "date") {
    const save = (capturedAt) => actions.update([record], { capturedAt });
    return <DateModal value={record.date} ofVisit={Boolean(record.visitId)} save={save} onClose={onClose} />;
  }
  return (
    <ChooserModal
      title={record.label ?? capitalise(RECORD_NOUNS[record.type])}
      message={[record.personName, formatDateTime(record.date)].filter(Boolean).join(" · ")}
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
      {record.type !== "image" && <ChooserCard icon="calendar" title="Change date" onPress={() => setStep("date")} />}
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
