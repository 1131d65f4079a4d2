import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { isAsked } from "../../state/measure/draft";
import { isMeasuring, isSaved, selected } from "../../state/measure/selectors";
import { useAnnotations, useDragged, useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import useSettings from "../../state/useSettings";
import { colors, radius } from "../../theme";
import Legend from "../stage/Legend";
import LegendReadings from "../stage/LegendReadings";
import LegendRow from "../stage/LegendRow";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import { pointName } from "./PointTargets";

export function DeleteButton(props) {
  const { remove } = useMeasureActions();
  const { name, points } = useMeasure(selected);
  const measuring = useMeasure(isMeasuring);
  const disabled = !measuring || (points.length === 0 && !name);
  return (
    <IconButton
      label="Delete measurement"
      icon="trash-outline"
      color={colors.white}
      disabled={disabled}
      onPress={remove}
      {...props}
    />
  );
}

function LiveReadings({ measurement, ...rest }) {
  const dragged = useDragged(measurement);
  if (!isAsked(measurement)) return <LegendReadings measurement={dragged ?? measurement} {...rest} />;
  return <Text variant="label" color={colors.white}>{`${pointName(measurement, measurement.askIndex)} needed`}</Text>;
}

const LiveRow = memo(function LiveRow({ open, withDelete, ...entry }) {
  const { measurement, quiet } = entry;
  const actions = useMeasureActions();
  const photo = useMeasure((state) => state.photo);
  const decimals = useSettings((settings) => settings.decimals);
  const saved = useMeasure((state) => isSaved(state, measurement));
  const started = measurement.points.length > 0 && !isAsked(measurement);
  return (
    <LegendRow
      entry={entry}
      Readings={LiveReadings}
      photo={photo}
      decimals={decimals}
      brief={!open}
      note={started && !saved ? "unsaved" : null}
      selected={!quiet}
      onPress={open ? () => actions.select(measurement.id) : undefined}
    >
      {withDelete && <DeleteButton tone="plain" />}
    </LegendRow>
  );
});

/** Every measurement on the photo when `open`; otherwise only the selected one. */
export default function MeasureLegend({ open, withDelete, style }) {
  const entries = useAnnotations();
  const renderRow = (entry) => <LiveRow {...entry} open={open} withDelete={withDelete && !entry.quiet} />;
  if (open) return <Legend entries={entries} renderRow={renderRow} style={style} />;
  return (
    <View role="group" aria-label="Angles" style={[styles.closed, style]}>
      {renderRow(entries.find(({ quiet }) => !quiet))}
    </View>
  );
}

const styles = StyleSheet.create({
  closed: { borderRadius: radius.field, backgroundColor: colors.legend, pointerEvents: "box-none" },
});
