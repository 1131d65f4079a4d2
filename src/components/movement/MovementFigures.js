import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { swatchMarks } from "../../charts/chartShapes";
import { NAMED } from "../../measure/named/table";
import { SIDES, VIEWS } from "../../measure/named/views";
import { stintsOf } from "../../movement/joints";
import { axisTitle, namingsIn, curveTitle, isSameNaming } from "../../movement/namings";
import { FIGURE_NAMES, figuresOf } from "../../movement/summary";
import { namingIn } from "../../movement/trace";
import useSettings from "../../state/useSettings";
import useTextScale from "../../state/useTextScale";
import { colors, PANEL_WIDTH, radius, scaled, space, TARGET, textScales } from "../../theme";
import ChartMarks from "../chart/ChartMarks";
import MeasurementPicture from "../named/MeasurementPicture";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";

/** Lists `namings` of a track. One that is not filmed square-on says that it is an estimate. */
function AngleChooserModal({ track, namings, chosen, onChoose, onClose }) {
  function howSeen(naming) {
    const ways = stintsOf(track).flatMap((stint) => namingIn(stint, naming) ?? []);
    if (ways.some(({ estimated }) => estimated)) return "Estimated";
    return naming.nearer ? "Whichever faces the camera" : `Seen ${VIEWS[ways[0].view].phrase}`;
  }

  return (
    <ChooserModal title="Choose angle" onClose={onClose}>
      {namings.map((naming, index) => (
        <ChooserCard
          key={index}
          title={curveTitle(naming)}
          subtitle={`${NAMED[naming.name].summary}. ${howSeen(naming)}`}
          glyph={<MeasurementPicture choice={naming} />}
          selected={isSameNaming(naming, chosen)}
          onPress={() => {
            onChoose(naming);
            onClose();
          }}
        />
      ))}
    </ChooserModal>
  );
}

const HEADINGS = ["Min", "Max", "Range", "Reps"];

// In points: figures are all one width, and the headings' letters come to about the same.
const CHARACTER = 7.3;

function Line({ cells, widths, spread, variant, color, children }) {
  return (
    <View style={styles.line}>
      <View style={[styles.lead, spread && styles.spreadLead]}>{children}</View>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant}
          color={color}
          figures
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.cell, { width: widths[index] }, spread && styles.spread]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/**
 * A table of figures whose `rows` are `{ title, name, cells, curve }`, under `headings` that are spoken as `names`. A tap
 * opens the `chooser` of angles.
 */
export function FiguresCard({ title, headings, names, rows, chooser }) {
  const [choosing, setChoosing] = useState(false);
  const spoken = rows.map(
    ({ name, cells }) => `${name}: ${cells.map((text, index) => `${names[index]} ${text}`).join(", ")}`,
  );

  const textScale = useTextScale(textScales.bar);
  const enlarged = textScale > 1;
  const widths = headings.map((heading, index) => {
    const longest = Math.max(heading.length, ...rows.map(({ cells }) => cells[index].length));
    return scaled(CHARACTER * longest * textScale) + (enlarged ? space.s * textScale : space.m);
  });
  const heading = (
    <>
      <Text variant="small" color={colors.white} style={styles.title}>
        {title}
      </Text>
      <Icon name="chevron-down" size={14} color={colors.white} />
    </>
  );

  return (
    <View style={styles.dock}>
      <Touchable label={["Choose angle", ...spoken].join(". ")} onPress={() => setChoosing(true)} style={styles.card}>
        <TextScaleLimit most={textScales.bar}>
          {enlarged && <View style={styles.line}>{heading}</View>}
          <Line cells={headings} widths={widths} spread={enlarged} variant="small" color={colors.mutedOnBlack}>
            {!enlarged && heading}
          </Line>
          {rows.map((row) => (
            <Line
              key={row.name}
              cells={row.cells}
              widths={widths}
              spread={enlarged}
              variant="label"
              color={colors.white}
            >
              {row.curve && !(enlarged && row.title) && (
                <ChartMarks marks={swatchMarks(row.curve)} width={24} height={12} />
              )}
              <Text variant="small" color={colors.mutedOnBlack} numberOfLines={1} style={styles.title}>
                {row.title}
              </Text>
            </Line>
          ))}
        </TextScaleLimit>
      </Touchable>
      {choosing && <AngleChooserModal {...chooser} onClose={() => setChoosing(false)} />}
    </View>
  );
}

/** The line under the video: a `caution`, or else its children. */
export function Remark({ caution, children }) {
  if (!caution && !children) return null;
  return (
    <Text
      variant="small"
      color={caution ? colors.amber : colors.mutedOnBlack}
      centered
      aria-live="polite"
      maxFontSizeMultiplier={textScales.bar}
      style={styles.remark}
    >
      {caution || children}
    </Text>
  );
}

/** The legend of the curves, with their figures side by side. */
export default function MovementFigures({ movement: { track, curves, choose } }) {
  const decimals = useSettings((settings) => settings.decimals);
  const rows = curves.map((curve) => ({
    curve,
    title: curve.naming.nearer ? "Nearer" : SIDES[curve.naming.side],
    name: curveTitle(curve.naming),
    cells: figuresOf(curve, decimals),
  }));
  return (
    <FiguresCard
      {...{ rows, headings: HEADINGS, names: FIGURE_NAMES, title: axisTitle(track.naming) }}
      chooser={{ track, namings: namingsIn(track), chosen: track.naming, onChoose: choose }}
    />
  );
}

const styles = StyleSheet.create({
  dock: {
    width: "100%",
    maxWidth: PANEL_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.s,
    paddingBottom: space.xs,
  },
  card: {
    minHeight: TARGET,
    paddingHorizontal: scaled(10),
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.fillOnBlack,
  },
  line: { flexDirection: "row", alignItems: "center" },
  lead: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.xs },
  title: { flexShrink: 1 },
  remark: { paddingHorizontal: space.xxl + space.xs, paddingTop: space.xs },
  cell: { textAlign: "right" },
  // With the heading on a line of its own, the figures can have some of its room.
  spread: { flexGrow: 0.25 },
  spreadLead: { flexBasis: "24%" },
});
