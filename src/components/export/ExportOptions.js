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

const Option = (props) => (
  <Card rows style={styles.card}>
    <SwitchRow style={styles.row} {...props} />
  </Card>
);

export default function ExportOptions({ format, layout, dialect, offersDialect, coverFaces, onChange }) {
  const sets = (key) => (value) => onChange({ [key]: value });
  return (
    <>
      <Pills label="Format" options={FORMATS} value={format} onChange={sets("format")} />
      {format === "PDF" && <Option title="Cover faces" value={coverFaces} onChange={sets("coverFaces")} />}
      {format === "CSV" && <Pills label="Layout" options={LAYOUTS} value={layout} onChange={sets("layout")} />}
      {format === "CSV" && offersDialect && (
        <Option
          title="Decimal commas"
          subtitle="12,5 and ; between columns"
          value={dialect === "semicolon"}
          onChange={(on) => onChange({ dialect: on ? "semicolon" : "comma" })}
        />
      )}
    </>
  );
}

// As tall as the pills that it alternates with, so that nothing moves under the finger.
const styles = StyleSheet.create({
  card: { borderRadius: radius.pill },
  row: { minHeight: TARGET, paddingVertical: 0 },
});
