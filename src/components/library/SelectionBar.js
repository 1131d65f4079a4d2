import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import useRecordActions from "../../state/library/useRecordActions";
import ActionBar from "./ActionBar";
import AssignModal from "./AssignModal";
import { RecordDateModal } from "./DateModal";

/** What can be done to the selected records of the list that `filter` gives. */
export default function SelectionBar({ records, filter, onDone, onCover }) {
  const navigation = useNavigation();
  const { remove } = useRecordActions();
  const [editing, setEditing] = useState(null);
  const none = records.length === 0;

  function compare() {
    const [left, right] = [...records]
      .sort((a, b) => a.date.localeCompare(b.date))
      .map(({ id, type }) => ({ id, type }));
    onDone();
    navigation.navigate("Compare", { left, right });
  }

  function analyze() {
    onDone();
    navigation.navigate("AnalyzeSeveral", { mediaIds: records.map(({ id }) => id) });
  }

  const actions = [
    { label: "Assign to person", icon: "person", disabled: none, onPress: () => setEditing("person") },
    filter.undated && { label: "Set date", icon: "calendar", disabled: none, onPress: () => setEditing("date") },
    filter.type === "photo" && { label: "Analyze", icon: "body", disabled: none, onPress: analyze },
    !filter.undated && {
      label: "Compare",
      icon: "git-compare",
      disabled: records.length !== 2 || filter.type === "video",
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
