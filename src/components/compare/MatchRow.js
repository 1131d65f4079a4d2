import { StyleSheet, View } from "react-native";
import { COLUMNS, tableRowsOf } from "../../compare/table";
import { colors, radius, space, TARGET } from "../../theme";
import NumberDisc from "../stage/NumberDisc";
import Hint from "../ui/Hint";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const spoken = ({ label, cells }) =>
  [label, ...cells.flatMap(({ text, note }, index) => [`${COLUMNS[index]} ${text}`, note])].filter(Boolean).join(", ");

const CELL_IDS = ["left", "right", "difference"];

function Values({ label, cells }) {
  return (
    <View>
      {label ? (
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
      ) : null}
      <View style={styles.cells}>
        {cells.map(({ text, note }, column) => (
          <View key={column} style={styles.cell}>
            <Text testID={CELL_IDS[column]} variant={CELL_IDS[column] === "difference" ? "subtitle" : "body"} figures>
              {text}
            </Text>
            {note ? <Text variant="small">{note}</Text> : null}
          </View>
        ))}
      </View>
    </View>
  );
}

/** One line of the comparison. Pressing it lights the pair on both photos. */
export default function MatchRow({ line, selected, onSelect, onChange }) {
  const { number, color, title, pair, cautions } = line;
  const rows = tableRowsOf(line);
  return (
    <View testID="match" style={[styles.line, selected && styles.selected]}>
      <Touchable
        label={[`${number}. ${title}`, ...rows.map(spoken), ...cautions].join(". ")}
        selected={selected}
        onPress={onSelect}
        style={styles.body}
      >
        <View style={styles.heading}>
          <NumberDisc number={number} color={color} />
          <Text variant="label" style={styles.cell}>
            {pair ? title : `${title}: not paired`}
          </Text>
        </View>
        {rows.map((row, index) => (
          <Values key={index} {...row} />
        ))}
        {cautions.length > 0 && <Hint tone="caution">{cautions.join(" ")}</Hint>}
      </Touchable>
      <IconButton
        label={`Change pair ${number}`}
        icon="link"
        tone="plain"
        color={colors.actionText}
        onPress={onChange}
        style={styles.change}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderRadius: radius.field, borderWidth: 1.5, borderColor: colors.clear },
  selected: { backgroundColor: colors.card, borderColor: colors.action },
  body: { paddingHorizontal: space.s, paddingVertical: space.xs, gap: 2 },
  heading: { flexDirection: "row", alignItems: "center", gap: space.s, paddingRight: TARGET },
  label: { marginTop: 2, paddingTop: 2, borderTopWidth: 1, borderTopColor: colors.hairline },
  cells: { flexDirection: "row", gap: space.s },
  cell: { flex: 1 },
  change: { position: "absolute", right: 0, top: -space.xs },
});
