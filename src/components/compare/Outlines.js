import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, Path, Text as SvgText } from "react-native-svg";
import { outlineDrawing } from "../../compare/outlines";
import { DISCLAIMER } from "../../measure/disclaimer";
import { formatValue, LENGTH_UNITS } from "../../measure/format";
import { LINE_COLORS } from "../../overlay/palette";
import { colors, fonts } from "../../theme";
import { toPoints } from "../flatten/toPoints";
import RenderText, { MARGIN } from "../images/RenderText";

// The dashes tell the two apart where the colours do not.
export const TIMES = [
  { key: "then", title: "Then", color: LINE_COLORS[3], dashes: [5, 3.5] },
  { key: "now", title: "Now", color: LINE_COLORS[4] },
];
const SCALE_BAR = { cm: 10, in: 4 };

const lineOf = ({ color, dashes }, scale) => ({
  ...{ fill: "none", stroke: color, strokeWidth: 2 * scale, strokeLinejoin: "round" },
  strokeDasharray: dashes?.map((length) => length * scale),
});

export function TimeSwatch({ time, scale = 1 }) {
  return (
    <Svg width={22 * scale} height={8 * scale}>
      <Path d={`M0 ${4 * scale}h${22 * scale}`} {...lineOf(time, scale)} strokeWidth={3 * scale} />
    </Svg>
  );
}

function ScaleBar({ stature, heightCm, lengthUnit, scale }) {
  const [size, unit, edge] = [SCALE_BAR[lengthUnit], LENGTH_UNITS[lengthUnit], 14 * scale];
  const d = `M${edge} ${edge}v${4 * scale}h${(stature * size * unit.cm) / heightCm}v${-4 * scale}`;
  return (
    <>
      <Path d={d} fill="none" stroke={colors.white} strokeWidth={1.25 * scale} />
      <SvgText x={edge} y={edge + 19 * scale} fill={colors.white} fontFamily={fonts.medium} fontSize={12 * scale}>
        {formatValue(size, 0, unit)}
      </SvgText>
    </>
  );
}

/** Two of `standingOutline` on one floor and plumb line, for a black ground. A `heightCm` adds a scale bar. */
export function Outlines({ outlines, framing, width, height, scale = 1, heightCm, lengthUnit }) {
  const { paths, plumb, floor, stature } = outlineDrawing(outlines, { width, height }, framing);
  const guide = { stroke: colors.white, strokeWidth: scale, strokeOpacity: 0.45 };
  return (
    <Svg width={width} height={height}>
      <Ellipse cx={plumb} cy={floor} rx={0.3 * stature} ry={0.08 * stature} fill={colors.white} fillOpacity={0.08} />
      <Path d={`M${plumb} 0V${floor}`} {...guide} strokeDasharray={[6 * scale, 4 * scale]} />
      {TIMES.map(({ key, color }, index) => (
        <Path key={key} d={paths[index]} fill={color} fillOpacity={0.14} fillRule="evenodd" />
      ))}
      <Path d={paths[1]} {...lineOf(TIMES[1], scale)} strokeWidth={7 * scale} strokeOpacity={0.2} />
      {TIMES.map((time, index) => (
        <Path key={time.key} testID={`outline-${time.key}`} d={paths[index]} {...lineOf(time, scale)} />
      ))}
      {heightCm && <ScaleBar {...{ stature, heightCm, lengthUnit, scale }} />}
    </Svg>
  );
}

const RENDER = { width: toPoints(1200), height: toPoints(1250), scale: toPoints(2.4) };

/** The outlines as an image to share, over their `dates` and `lines` of `{ title, finding, figures }`. It has no photo. */
export function OutlinesRender({ title, dates, lines, notes, ...drawing }) {
  return (
    <View style={styles.render}>
      <Outlines {...drawing} {...RENDER} />
      <View style={styles.caption}>
        <RenderText variant="title">{title}</RenderText>
        <View style={styles.row}>
          {TIMES.map((time, index) => (
            <View key={time.key} style={styles.row}>
              <TimeSwatch time={time} scale={RENDER.scale} />
              <RenderText variant="label">{`${time.title}: ${dates[index]}`}</RenderText>
            </View>
          ))}
        </View>
        {lines.map((line) => (
          <View key={line.title}>
            <RenderText variant="value">{`${line.title}: ${line.finding}`}</RenderText>
            <RenderText variant="note">{line.figures}</RenderText>
          </View>
        ))}
        <RenderText variant="note">{`${notes}\n${DISCLAIMER}`}</RenderText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  render: { width: RENDER.width, paddingTop: toPoints(20) },
  caption: { paddingHorizontal: MARGIN, paddingVertical: toPoints(26), gap: toPoints(14) },
  row: { flexDirection: "row", alignItems: "center", gap: toPoints(24) },
});
