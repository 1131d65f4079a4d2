import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import useRecordActions from "../../state/library/useRecordActions";
import { RECORD_WORDS } from "../../state/library/wording";
import { colors } from "../../theme";
import { formatTakenAt } from "../../utils/dates";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Text from "../ui/Text";
import AssignModal from "./AssignModal";
import { RecordDateModal } from "./DateModal";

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
