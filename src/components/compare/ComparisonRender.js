import { StyleSheet, View } from "react-native";
import { alignmentOf } from "../../compare/alignment";
import { comparisonOf, entriesOn, SLOTS } from "../../compare/comparison";
import { sideBySide } from "../../compare/layout";
import { timeBetween } from "../../compare/timeBetween";
import { DISCLAIMER } from "../../measure/disclaimer";
import { fitBox } from "../../overlay/viewport";
import { formatDateTime } from "../../utils/dates";
import { percentBox } from "../../utils/percentBox";
import { toPoints } from "../flatten/toPoints";
import Covers from "../faces/Covers";
import FlatPhoto from "../flatten/FlatPhoto";
import RenderPhoto, { RENDER_PIXELS } from "../images/RenderPhoto";
import RenderText, { MARGIN } from "../images/RenderText";
import BlendLayer from "./BlendLayer";
import RenderTable from "./RenderTable";

const GAP = 8;
// Pixels for each point of line width and type size, the same on both photos.
const MARK_SCALE = { usual: 2.4, crowded: 1.9 };
const SQUARE = { x: 0, y: 0, width: RENDER_PIXELS, height: RENDER_PIXELS };

function Blended({ items: { left, right }, box, blend, covers }) {
  const { width, height } = fitBox(left.photo, SQUARE);
  // Both photos' covers go over the blend, where no fading can let a face through.
  return (
    <RenderPhoto photo={left.photo} width={Math.ceil(width)} height={Math.ceil(height)}>
      <BlendLayer box={box} blend={blend}>
        <FlatPhoto uri={right.photo.uri} style={StyleSheet.absoluteFill} />
      </BlendLayer>
      <Covers covers={covers[left.photo.uri]} photo={left.photo} />
      <View style={percentBox(box)}>
        <Covers covers={covers[right.photo.uri]} photo={right.photo} />
      </View>
    </RenderPhoto>
  );
}

function SideBySide({ items, crops, covers, lines, decimals }) {
  const photos = SLOTS.map((side) => items[side].photo);
  const sizes = sideBySide(photos, [crops.left, crops.right], { longSide: RENDER_PIXELS, gap: GAP });
  const crowded = lines?.length > 2;
  return SLOTS.map((side, index) => (
    <RenderPhoto
      key={side}
      photo={photos[index]}
      {...sizes[index]}
      crop={crops[side]}
      covers={covers[photos[index].uri]}
      entries={lines && entriesOn(side, lines)}
      decimals={decimals}
      scale={toPoints(crowded ? MARK_SCALE.crowded : MARK_SCALE.usual)}
      pointNumbers={!crowded}
    />
  ));
}

/** The exported comparison: side by side, or overlaid where there is a `blend`. Only a `detailed` one has any marks. */
export default function ComparisonRender({ items, pairings, blend, crops = {}, covers = {}, detailed, decimals }) {
  const lines = detailed ? comparisonOf(items, pairings, decimals) : undefined;
  const alignment = blend && alignmentOf(items.left, items.right, decimals);
  const picture = (
    <View style={styles.picture}>
      {blend ? (
        <Blended {...{ items, blend, covers }} box={alignment.box} />
      ) : (
        <SideBySide {...{ items, crops, covers, lines, decimals }} />
      )}
    </View>
  );
  if (!detailed) return picture;

  const [left, right] = SLOTS.map((side) => items[side].photo);
  const dates = [
    formatDateTime(left.capturedAt),
    `${formatDateTime(right.capturedAt)} · ${timeBetween(left.capturedAt, right.capturedAt)}`,
  ];
  return (
    <View style={styles.render}>
      <View style={styles.band}>
        <RenderText variant="title">Comparison</RenderText>
        <View style={styles.captions}>
          {[left, right].map(({ label }, index) => (
            <View key={index} style={styles.caption}>
              <RenderText variant="value" numberOfLines={2} style={{ textAlign: SLOTS[index] }}>
                {label || ["Left", "Right"][index]}
              </RenderText>
              <RenderText variant="label" style={{ textAlign: SLOTS[index] }}>
                {dates[index]}
              </RenderText>
            </View>
          ))}
        </View>
      </View>
      {picture}
      <View style={styles.band}>
        {alignment?.caution && <RenderText variant="caution">{alignment.caution}</RenderText>}
        {lines.length > 0 && <RenderTable lines={lines} />}
        <RenderText variant="note">{DISCLAIMER}</RenderText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  render: { width: toPoints(RENDER_PIXELS) },
  picture: { flexDirection: "row", justifyContent: "center", gap: toPoints(GAP) },
  band: { padding: MARGIN, gap: toPoints(14) },
  captions: { flexDirection: "row", gap: MARGIN },
  caption: { flex: 1 },
});
