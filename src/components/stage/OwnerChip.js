import { StyleSheet } from "react-native";
import useStored from "../../state/useStored";
import Chip from "../ui/Chip";

/** Says whose photo or video is on the stage, on one line. Draws nothing for one that belongs to nobody. */
export default function OwnerChip({ personId, style }) {
  const { data: person } = useStored((storage) => (personId ? storage.people.get(personId) : null), [personId]);
  if (!person) return null;
  return <Chip testID="owner" icon="person" tone="raised" label={person.name} lines={1} style={[styles.chip, style]} />;
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, pointerEvents: "none" },
});
