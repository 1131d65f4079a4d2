import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";
import bodyColumn from "../../compare/bodyColumn";
import { visiblePart } from "../../compare/layout";
import { colors, radius, space, textScales } from "../../theme";
import { capitalise } from "../../utils/capitalise";
import PhotoStage from "../stage/PhotoStage";
import { useStage } from "../stage/StageContext";
import StageOverlay from "../stage/StageOverlay";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

function CropReporter({ onCrop }) {
  const { settled, frame } = useStage();
  const report = useEffectEvent(onCrop);
  useEffect(() => {
    report(visiblePart(settled, frame));
  }, [settled, frame]);
  return null;
}

/** One side of Compare: a photo with its own zoom, or the button that fills the slot. */
export default function Pane({ side, item, entries, decimals, onPick, onTapLine, onCrop }) {
  const overlay = useRef(null);
  if (item?.photo.uri) {
    const lit = entries.filter(({ quiet }) => !quiet);
    // The order of the points matters only where a line has several angles.
    const pointNumbers = lit.length === 1 && ["consecutive", "tilt"].includes(lit[0].measurement.kind);
    return (
      <PhotoStage
        photo={item.photo}
        label={`${capitalise(side)} photo`}
        column={bodyColumn(item.measurements)}
        onTap={(place) => onTapLine(overlay.current.measurementAt(place))}
      >
        <StageOverlay
          ref={overlay}
          entries={entries}
          photo={item.photo}
          decimals={decimals}
          pointNumbers={pointNumbers}
        />
        <CropReporter onCrop={onCrop} />
      </PhotoStage>
    );
  }
  return (
    <Touchable label={`Choose ${side} photo`} onPress={onPick} style={styles.empty}>
      <IconTile round icon={item ? "warning" : "add"} color={item ? colors.amber : colors.white} />
      <Text variant="label" color={colors.white} centered>{`Choose ${side} photo`}</Text>
      <Text variant="caption" color={colors.mutedOnBlack} centered maxFontSizeMultiplier={textScales.table}>
        {item ? "This photo’s file is missing" : "or a measurement image"}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  empty: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    marginHorizontal: space.xs,
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
});
