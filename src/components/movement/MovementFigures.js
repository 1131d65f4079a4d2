import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { swatchMarks } from "../../charts/chartShapes";
import { NAMED } from "../../measure/named/table";
import { SIDES, VIEWS } from "../../measure/named/views";
import { axisTitle, namingsIn, curveTitle, isSameNaming } from "../../movement/namings";
import { FIGURE_NAMES, figuresOf } from "../../movement/summary";
import useSettings from "../../state/useSettings";
import useTextScale from "../../state/useTextScale";
import { colors, radius, scaled, space, TARGET, textScales } from "../../theme";
import ChartMarks from "../chart/ChartMarks";
import MeasurementPicture from "../named/MeasurementPicture";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";

function AngleChooserModal({ track, chosen, onChoose, onClose }) {
  const namings = namingsIn(track);
  function titleOf(naming) {
    const title = curveTitle(naming);
    const inBothPlanes = namings.some((other) => other !== naming && curveTitle(other) === title);
    return inBothPlanes ? `${title} ${VIEWS[naming.view].phrase}` : title;
  }

  return (
    <ChooserModal title="Choose angle" onClose={onClose}>
      {namings.map((naming, index) => (
        <ChooserCard
          key={index}
          title={titleOf(naming)}
          subtitle={`${NAMED[naming.name].summary}. Seen ${VIEWS[naming.view].phrase}`}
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

function Line({ cells, variant, color, children }) {
  const textScale = useTextScale();
  const widthOf = (index) => scaled(11 + (index === HEADINGS.length - 1 ? 28 : 45) * textScale);
  return (
    <View style={styles.line}>
      <View style={styles.lead}>{children}</View>
      {cells.map((cell, index) => (
        <Text
          key={HEADINGS[index]}
          variant={variant}
          color={color}
          figures
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.cell, { width: widthOf(index) }]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** The legend of the curves, with their figures side by side. A tap chooses another angle. */
export default function MovementFigures({ movement: { track, curves, naming, choose } }) {
  const decimals = useSettings((settings) => settings.decimals);
  const [choosing, setChoosing] = useState(false);
  const spoken = curves.map((curve) => {
    const figures = figuresOf(curve, decimals).map((text, index) => `${FIGURE_NAMES[index]} ${text}`);
    return `${curveTitle(curve.naming)}: ${figures.join(", ")}`;
  });

  const enlarged = useTextScale() > 1;
  const title = (
    <>
      <Text variant="label" color={colors.white} style={styles.title}>
        {axisTitle(naming)}
      </Text>
      <Icon name="chevron-down" size={14} color={colors.white} />
    </>
  );

  return (
    <View style={styles.dock}>
      <Touchable label={["Choose angle", ...spoken].join(". ")} onPress={() => setChoosing(true)} style={styles.card}>
        <TextScaleLimit most={textScales.bar}>
          {enlarged && <View style={styles.line}>{title}</View>}
          <Line cells={HEADINGS} variant="small" color={colors.mutedOnBlack}>
            {!enlarged && title}
          </Line>
          {curves.map((curve) => (
            <Line key={curve.color} cells={figuresOf(curve, decimals)} variant="label" color={colors.white}>
              <ChartMarks marks={swatchMarks(curve)} width={24} height={12} />
              <Text variant="small" color={colors.mutedOnBlack}>
                {SIDES[curve.naming.side]}
              </Text>
            </Line>
          ))}
        </TextScaleLimit>
      </Touchable>
      {choosing && (
        <AngleChooserModal track={track} chosen={naming} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    width: "100%",
    maxWidth: scaled(480),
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
  cell: { textAlign: "right" },
});
