import { StyleSheet, View } from "react-native";
import { CHANGE_NOTE } from "../../change/phrases";
import { alignmentOf } from "../../compare/alignment";
import { annotationsOn, comparisonOf, linesAbout, SLOTS } from "../../compare/comparison";
import { sideBySide } from "../../compare/layout";
import { cellsOf, headingsOf, viewTitleOf } from "../../compare/table";
import { timeBetween } from "../../compare/timeBetween";
import { DISCLAIMER, withOutlineNote } from "../../measure/disclaimer";
import { fitBox } from "../../overlay/viewport";
import { colors } from "../../theme";
import { formatTakenAt } from "../../utils/dates";
import { percentBox } from "../../utils/percentBox";
import { toPoints } from "../flatten/toPoints";
import Covers from "../faces/Covers";
import FlatPhoto from "../flatten/FlatPhoto";
import RenderPhoto, { RENDER_PIXELS } from "../images/RenderPhoto";
import RenderText, { MARGIN } from "../images/RenderText";
import BlendLayer from "./BlendLayer";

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
      <Covers covers={covers[left.photo.id]} photo={left.photo} />
      <View style={percentBox(box)}>
        <Covers covers={covers[right.photo.id]} photo={right.photo} />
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
      covers={covers[photos[index].id]}
      entries={lines && annotationsOn(side, lines)}
      decimals={decimals}
      scale={toPoints(crowded ? MARK_SCALE.crowded : MARK_SCALE.usual)}
      pointNumbers={!crowded}
    />
  ));
}

const Cells = ({ label, cells }) => (
  <View style={styles.row}>
    <RenderText variant="label" style={styles.label}>
      {label}
    </RenderText>
    {cells.map(({ text, note }, column) => (
      <View key={column} style={styles.fill}>
        <RenderText variant="value">{text}</RenderText>
        {note ? <RenderText variant="note">{note}</RenderText> : null}
      </View>
    ))}
  </View>
);

const VerdictText = ({ verdict: { verdictText, detail, plusMinusText, moveText } }) => (
  <RenderText variant={moveText ? "value" : plusMinusText ? "label" : "caution"} style={styles.verdict}>
    {`${verdictText} · ${detail}`}
  </RenderText>
);

function Line({ line: { number, color, title, rows, obstacle, cautions } }) {
  return (
    <View style={[styles.line, styles.row]}>
      <View style={styles.name}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <RenderText variant="value" style={styles.fill}>{`${number}. ${title}`}</RenderText>
      </View>
      <View style={styles.values}>
        {rows.map((row, index) => (
          <View key={index}>
            <Cells label={row.label} cells={cellsOf(row)} />
            {row.verdict && <VerdictText verdict={row.verdict} />}
          </View>
        ))}
        {obstacle && <VerdictText verdict={obstacle} />}
        {cautions.length > 0 && (
          <RenderText variant="caution" style={styles.verdict}>
            {cautions.join(" ")}
          </RenderText>
        )}
      </View>
    </View>
  );
}

function Table({ items, lines }) {
  return (
    <View>
      <View style={[styles.line, styles.row]}>
        <RenderText variant="label" style={styles.name}>
          Measurement
        </RenderText>
        <View style={styles.values}>
          <Cells cells={headingsOf(items)} />
        </View>
      </View>
      {lines.map((line) => (
        <Line key={line.number} line={line} />
      ))}
      <RenderText variant="note" style={styles.footnote}>
        {withOutlineNote(
          lines.some(({ pair }) => pair) ? CHANGE_NOTE : "No matching measurements.",
          lines.map(({ left, right }) => left ?? right),
        )}
      </RenderText>
    </View>
  );
}

function Caption({ item, side, since }) {
  const details = [item.photo.label, since].filter(Boolean).join(" · ");
  return (
    <View style={styles.fill}>
      <RenderText variant="value" style={{ textAlign: side }}>
        {[formatTakenAt(item.photo), viewTitleOf(item)].filter(Boolean).join(" · ")}
      </RenderText>
      {details ? (
        <RenderText variant="label" numberOfLines={2} style={{ textAlign: side }}>
          {details}
        </RenderText>
      ) : null}
    </View>
  );
}

/** The exported comparison: side by side, or overlaid where there is a `blend`. Only a `detailed` one has any marks. */
export default function ComparisonRender({
  items,
  pairings,
  about,
  blend,
  size = 1,
  crops = {},
  covers = {},
  detailed,
  decimals,
}) {
  const { left, right } = items;
  const lines = detailed ? linesAbout(comparisonOf(items, pairings, decimals), about) : undefined;
  const alignment = blend && alignmentOf(left, right, { decimals, size });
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

  const cautions = [
    alignment?.caution,
    size !== 1 && `The right photo is resized by hand to ${Math.round(100 * size)}%.`,
    (left.cause ?? right.cause) &&
      lines.some(({ pair }) => pair?.place === "samePlace") &&
      "Detection failed, so pairs go by their places in the picture.",
  ].filter(Boolean);
  return (
    <View style={styles.render}>
      <View style={styles.band}>
        <RenderText variant="title">Comparison</RenderText>
        <View style={styles.row}>
          <Caption side="left" item={left} />
          <Caption side="right" item={right} since={timeBetween(left.photo, right.photo)} />
        </View>
      </View>
      {picture}
      <View style={styles.band}>
        {cautions.length > 0 && <RenderText variant="caution">{cautions.join(" ")}</RenderText>}
        {lines.length > 0 && <Table items={items} lines={lines} />}
        <RenderText variant="note">{DISCLAIMER}</RenderText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  render: { width: toPoints(RENDER_PIXELS) },
  picture: { flexDirection: "row", justifyContent: "center", gap: toPoints(GAP) },
  band: { padding: MARGIN, gap: toPoints(14) },
  line: { paddingVertical: toPoints(16), borderBottomWidth: toPoints(2), borderBottomColor: colors.body },
  row: { flexDirection: "row", gap: toPoints(20) },
  name: { width: toPoints(560), flexDirection: "row", gap: toPoints(18) },
  swatch: { width: toPoints(44), height: toPoints(14), marginTop: toPoints(18), borderRadius: toPoints(7) },
  values: { flex: 1, gap: toPoints(8) },
  label: { width: toPoints(340) },
  verdict: { marginLeft: toPoints(360) },
  fill: { flex: 1 },
  footnote: { paddingTop: toPoints(24) },
});
