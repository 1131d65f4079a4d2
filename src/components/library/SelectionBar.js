import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import useRecordActions from "../../state/library/useRecordActions";
import ActionBar from "./ActionBar";
import AssignModal from "./AssignModal";

/** What can be done to the selected records. */
export default function SelectionBar({ records, onDone, onCover }) {
  const navigation = useNavigation();
  const { remove } = useRecordActions();
  const [assigning, setAssigning] = useState(false);
  const none = records.length === 0;

  function compare() {
    const [left, right] = [...records]
      .sort((a, b) => a.date.localeCompare(b.date))
      .map(({ id, type }) => ({ id, type }));
    onDone();
    navigation.navigate("Compare", { left, right });
  }

  const actions = [
    { label: "Assign to person", icon: "person", disabled: none, onPress: () => setAssigning(true) },
    {
      label: "Compare",
      icon: "git-compare",
      disabled: records.length !== 2 || records[0].type === "video",
      onPress: compare,
    },
    {
      label: "Delete",
      icon: "trash",
      tone: "plainDanger",
      disabled: none,
      onPress: async () => (await remove(records)) && onDone(),
    },
  ];
  return (
    <>
      <ActionBar actions={actions} onCover={onCover} />
      {assigning && <AssignModal records={records} onDone={onDone} onClose={() => setAssigning(false)} />}
    </>
  );
}
