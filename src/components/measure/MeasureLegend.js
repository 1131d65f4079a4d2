import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { titleOf } from "../../measure/readings";
import { isAsked } from "../../state/measure/draft";
import { FIGURES_EVERY_MS } from "../../state/measure/editing";
import { isMeasuring, isNameable, isSaved, selected } from "../../state/measure/selectors";
import { useAnnotations, useDragged, useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import useSettings from "../../state/useSettings";
import { colors, radius } from "../../theme";
import Legend from "../stage/Legend";
import LegendRow, { LegendReadings } from "../stage/LegendRow";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import { Opener, OwnNameChooser } from "./Choosers";
import { pointName } from "./PointTargets";

/** What can be done with the selected measurement: name it, if it is a plain one, and delete it. */
export function SelectionButtons(props) {
  const { remove } = useMeasureActions();
  const { name, ownName, points } = useMeasure(selected);
  const nameable = useMeasure(isNameable);
  const measuring = useMeasure(isMeasuring);
  const disabled = !measuring || (points.length === 0 && !name && !ownName);
  return (
    <>
      {measuring && nameable && (
        <Opener
          as={IconButton}
          opens={OwnNameChooser}
          label={ownName ? "Rename measurement" : "Name this measurement"}
          icon={ownName ? "pricetag" : "pricetag-outline"}
          color={colors.white}
          {...props}
        />
      )}
      <IconButton
        label="Delete measurement"
        icon="trash-outline"
        color={colors.white}
        disabled={disabled}
        onPress={remove}
        {...props}
      />
    </>
  );
}

const neededText = (measurement) => `${pointName(measurement, measurement.askIndex)} needed`;

function LiveReadings({ measurement, ...rest }) {
  const dragged = useDragged(measurement, FIGURES_EVERY_MS / 2);
  if (!isAsked(measurement)) return <LegendReadings measurement={dragged ?? measurement} {...rest} />;
  return (
    <Text variant="label" color={colors.white}>
      {neededText(measurement)}
    </Text>
  );
}

const LiveRow = memo(function LiveRow({ open, withButtons, ...entry }) {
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
      spoken={isAsked(measurement) ? `${titleOf(measurement)}, ${neededText(measurement)}` : undefined}
      note={started && !saved ? "unsaved" : null}
      selected={!quiet}
      onPress={open ? () => actions.select(measurement.id) : undefined}
    >
      {withButtons && <SelectionButtons tone="plain" />}
    </LegendRow>
  );
});

/** Every measurement on the photo when `open`; otherwise only the selected one. */
export default function MeasureLegend({ open, withButtons, onRowLayout, style }) {
  const entries = useAnnotations();
  const renderRow = (entry) => <LiveRow {...entry} open={open} withButtons={withButtons && !entry.quiet} />;
  if (open) return <Legend entries={entries} renderRow={renderRow} style={style} />;
  return (
    <View role="group" aria-label="Angles" onLayout={onRowLayout} style={[styles.closed, style]}>
      {renderRow(entries.find(({ quiet }) => !quiet))}
    </View>
  );
}

const styles = StyleSheet.create({
  closed: { borderRadius: radius.field, backgroundColor: colors.legend, pointerEvents: "box-none" },
});
