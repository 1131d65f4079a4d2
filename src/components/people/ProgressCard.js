import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { PLANES, VIEWS } from "../../measure/named/views";
import usePointPicking from "../../state/people/usePointPicking";
import { colors, scaled, space } from "../../theme";
import { formatDate } from "../../utils/dates";
import Chart from "../chart/Chart";
import MeasurementPicture from "../named/MeasurementPicture";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import SeriesTable from "./SeriesTable";

const pointName = ({ label, x, measurement, text }) =>
  `${label}, ${formatDate(x)}, ${VIEWS[measurement.view].phrase}: ${text}`;

function ProgressCard({ chart: { title, part, fullTitle: name, plane, series, signWords } }) {
  const { picking, first, press, toggle } = usePointPicking();
  const nextStep = first ? "Now tap a second point" : "Tap two points";
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile size={44}>
          <MeasurementPicture choice={series[0].points[0].measurement} size={44} />
        </IconTile>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="subtitle">
            {title}
          </Text>
          <Text aria-live="polite" variant="caption" color={picking ? colors.actionText : undefined}>
            {picking ? nextStep : (part ?? PLANES[plane])}
          </Text>
        </View>
        {series.some(({ points }) => points.length > 1) && (
          <IconButton
            label={`Compare two points of ${name}`}
            icon="git-compare"
            tone={picking ? "action" : "neutral"}
            selected={picking}
            onPress={toggle}
          />
        )}
      </View>
      <Chart
        label={`Chart of ${name}`}
        height={scaled(196)}
        series={series}
        signWords={signWords}
        cursor={first}
        labelOf={pointName}
        onPressPoint={press}
      />
      <SeriesTable title={name} series={series} />
    </Card>
  );
}

export default memo(ProgressCard);

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.m },
  words: { flex: 1 },
});
