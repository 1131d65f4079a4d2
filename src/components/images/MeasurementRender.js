import { StyleSheet, View } from "react-native";
import { DISCLAIMER, withOutlineNote } from "../../measure/disclaimer";
import { formatSigned } from "../../measure/format";
import { needsReference } from "../../measure/kinds";
import { isLevelled } from "../../measure/level";
import { annotationsOf } from "../../overlay/annotations";
import { fitBox } from "../../overlay/viewport";
import { shownReadings, titleOf } from "../../measure/readings";
import { formatTakenAt } from "../../utils/dates";
import { toPoints } from "../flatten/toPoints";
import RenderPhoto, { RENDER_PIXELS } from "./RenderPhoto";
import RenderText, { MARGIN } from "./RenderText";

// The caption stands under the photo, where it hides nothing, and needs some width however narrow the photo is.
const CAPTION = { usualHeight: 260, leastWidth: 960 };
const FRAME = { x: 0, y: 0, width: RENDER_PIXELS, height: RENDER_PIXELS - CAPTION.usualHeight };

/** A measurement image: the whole photo with one measurement on it, over a title and the legend. */
export default function MeasurementRender({ photo, measurement, decimals, covers }) {
  const fit = fitBox(photo, FRAME);
  const [width, height] = [fit.width, fit.height].map(Math.ceil);
  const entries = annotationsOf([measurement]);
  const readings = shownReadings(measurement, photo, decimals);
  const levelled = needsReference(measurement.kind) && isLevelled(photo);
  const facts = [
    photo.label && titleOf(measurement),
    formatTakenAt(photo),
    levelled && `levelled by ${formatSigned(photo.levelDeg, decimals)}`,
  ];

  return (
    <View style={[styles.render, { width: toPoints(Math.max(width, CAPTION.leastWidth)) }]}>
      <RenderPhoto {...{ photo, width, height, covers, entries, decimals }} pointNumbers={!measurement.name} />
      <View style={styles.caption}>
        <View>
          <RenderText variant="title" numberOfLines={2}>
            {photo.label || titleOf(measurement)}
          </RenderText>
          <RenderText variant="label">{facts.filter(Boolean).join(" · ")}</RenderText>
        </View>
        {readings.map(({ label, text, plusMinusText }) => (
          <View key={label} style={styles.reading}>
            <View style={[styles.swatch, { backgroundColor: entries[0].color }]} />
            {readings.length > 1 && <RenderText variant="label">{label}</RenderText>}
            <RenderText variant="value">{text}</RenderText>
            <RenderText variant="label">{plusMinusText}</RenderText>
          </View>
        ))}
        <RenderText variant="note">{withOutlineNote(DISCLAIMER, [measurement])}</RenderText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  render: { alignItems: "center" },
  caption: { alignSelf: "stretch", paddingHorizontal: MARGIN, paddingVertical: toPoints(26), gap: toPoints(10) },
  reading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: toPoints(18) },
  swatch: { width: toPoints(44), height: toPoints(14), borderRadius: toPoints(7) },
});
