import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useMeasure, useMeasureActions } from "../../state/measure/MeasureContext";
import { isSaved } from "../../state/measure/selectors";
import { useEntries, useDragged } from "../../state/measure/useEntries";
import useSettings from "../../state/useSettings";
import { colors, radius } from "../../theme";
import Legend from "../stage/Legend";
import LegendReadings from "../stage/LegendReadings";
import LegendRow from "../stage/LegendRow";
import DeleteButton from "./DeleteButton";

function LiveReadings({ measurement, ...rest }) {
  return <LegendReadings measurement={useDragged(measurement) ?? measurement} {...rest} />;
}

const LiveRow = memo(function LiveRow({ open, onDelete, ...entry }) {
  const { measurement, quiet } = entry;
  const actions = useMeasureActions();
  const photo = useMeasure((state) => state.photo);
  const decimals = useSettings((settings) => settings.decimals);
  const saved = useMeasure((state) => isSaved(state, measurement));
  const started = measurement.points.length > 0;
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
      {onDelete && <DeleteButton tone="plain" onPress={onDelete} />}
    </LegendRow>
  );
});

/** Every measurement on the photo when `open`; otherwise only the selected one. */
export default function MeasureLegend({ open, onDelete, style }) {
  const entries = useEntries();
  const renderRow = (entry) => <LiveRow {...entry} open={open} onDelete={entry.quiet ? null : onDelete} />;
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
