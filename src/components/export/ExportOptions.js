import { StyleSheet } from "react-native";
import { radius, TARGET } from "../../theme";
import Card from "../ui/Card";
import Pills from "../ui/Pills";
import SwitchRow from "../ui/SwitchRow";

const FORMATS = ["PDF", "CSV"].map((value) => ({ value, label: value }));
const LAYOUTS = [
  { value: "points", label: "Row per point" },
  { value: "angles", label: "Row per angle" },
];

export default function ExportOptions({ format, layout, coverFaces, onChange }) {
  const sets = (key) => (value) => onChange({ [key]: value });
  return (
    <>
      <Pills label="Format" options={FORMATS} value={format} onChange={sets("format")} />
      {format === "CSV" ? (
        <Pills label="Layout" options={LAYOUTS} value={layout} onChange={sets("layout")} />
      ) : (
        <Card rows style={styles.card}>
          <SwitchRow title="Cover faces" value={coverFaces} onChange={sets("coverFaces")} style={styles.row} />
        </Card>
      )}
    </>
  );
}

// As tall as the pills that it alternates with, so that nothing moves under the finger.
const styles = StyleSheet.create({
  card: { borderRadius: radius.pill },
  row: { minHeight: TARGET, paddingVertical: 0 },
});
