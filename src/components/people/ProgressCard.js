import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { latestChanges } from "../../change/history";
import { shownCounted } from "../../change/phrases";
import { viewsBehind } from "../../change/values";
import { swatchMarks } from "../../charts/chartShapes";
import { markedTitle } from "../../measure/method";
import { PLANES, SIDES, VIEWS } from "../../measure/named/views";
import { shownReading } from "../../measure/readings";
import { useApp } from "../../state/AppContext";
import useChangeLinks from "../../state/change/useChangeLinks";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { colors, scaled, space } from "../../theme";
import { formatDate } from "../../utils/dates";
import ChangeRow from "../change/ChangeRow";
import Chart from "../chart/Chart";
import ChartMarks from "../chart/ChartMarks";
import MeasurementPicture from "../named/MeasurementPicture";
import TrialPicture from "../named/TrialPicture";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";

const NOT_PICKING = { picking: false, first: null };

/** A tap on a chart's point opens its photo. While `picking`, two taps open Compare instead. */
function usePointPicking(decimals) {
  const { haptics } = useApp().device;
  const dialogs = useDialogs();
  const links = useChangeLinks();
  const [{ picking, first }, setState] = useState(NOT_PICKING);

  async function open(value) {
    const options = viewsBehind(value).map((source) => ({
      icon: "image",
      title: VIEWS[source.measurement.view]?.title,
      subtitle: shownReading(source.reading, decimals).text,
      value: source,
    }));
    if (options.length < 2) return links.openValue(value);
    const chosen = await dialogs.choose({ title: formatDate(value.at), options });
    return chosen && links.open(chosen.photo, chosen.measurement);
  }

  function press(point) {
    haptics.light();
    if (!picking) return open(point.counted);
    if (!first || first.counted.occasion === point.counted.occasion) {
      return setState({ picking, first: first === point ? null : point });
    }
    setState(NOT_PICKING);
    const [earlier, later] = (first.x <= point.x ? [first, point] : [point, first]).map(({ counted }) => counted);
    return links.compareValues({ earlier, later });
  }

  return { picking, first, press, toggle: () => setState({ picking: !picking, first: null }) };
}

function ValuePicture({ value, size }) {
  if (value.videoId) return <Icon name="videocam" size={size / 2} color={colors.action} />;
  if (value.isResult) return <TrialPicture trial={value} size={size} />;
  return <MeasurementPicture choice={value.sources[0].measurement} size={size} />;
}

function originText({ videoId, ownName, isResult, plane }) {
  if (videoId) return "From videos";
  if (ownName) return "Your own measurement";
  return isResult ? "Range of motion" : PLANES[plane];
}

/** One of `progressCharts`, over each line's latest value. `since` says which of its changes to show. */
function ProgressCard({ chart: { title, unit, lines, series, goals, signWords }, since }) {
  const decimals = useSettings((settings) => settings.decimals);
  const { picking, first, press, toggle } = usePointPicking(decimals);
  const latest = lines[0].values.at(-1);
  const nextStep = first ? "Now tap a second point" : "Tap two points";
  const pointName = ({ counted }) =>
    `${counted.title}, ${formatDate(counted.at)}: ${shownCounted(counted, decimals).text}`;

  function rowOf(line) {
    const { value, [since]: change } = latestChanges(line.values, decimals);
    const swatch = <ChartMarks marks={swatchMarks(line)} width={24} height={12} />;
    return (
      <ChangeRow
        key={value.key}
        value={value}
        change={change}
        title={change && !value.side && !value.typed ? null : markedTitle(SIDES[value.side] ?? "Latest", value)}
        start={swatch}
      />
    );
  }

  return (
    <Card rows>
      <View style={styles.top}>
        <View style={styles.heading}>
          <IconTile size={44}>
            <ValuePicture value={latest} size={44} />
          </IconTile>
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="subtitle">
              {title}
            </Text>
            <Text aria-live="polite" variant="caption" color={picking ? colors.actionText : undefined}>
              {picking ? nextStep : originText(latest)}
            </Text>
          </View>
          {lines.some(({ values }) => values.length > 1) && (
            <IconButton
              label={`Compare two points of ${title}`}
              icon="git-compare"
              tone={picking ? "action" : "neutral"}
              selected={picking}
              onPress={toggle}
            />
          )}
        </View>
        <Chart
          label={`Chart of ${title}`}
          height={scaled(196)}
          series={series}
          goals={goals}
          unit={unit}
          signWords={signWords}
          cursor={first}
          labelOf={pointName}
          onPressPoint={press}
        />
        {series.some(({ dashed }) => dashed) && (
          <Text variant="caption">Hollow points were measured differently, so no line joins them to the latest.</Text>
        )}
      </View>
      {lines.map(rowOf)}
    </Card>
  );
}

export default memo(ProgressCard);

const styles = StyleSheet.create({
  top: { gap: space.m, padding: space.l, paddingBottom: space.m },
  heading: { flexDirection: "row", alignItems: "center", gap: space.m },
  words: { flex: 1 },
});
