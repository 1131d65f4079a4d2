import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";
import { bodyColumnOf, visiblePart } from "../../compare/layout";
import { colors, radius, space, textScales } from "../../theme";
import PhotoStage from "../stage/PhotoStage";
import { useStage } from "../stage/StageContext";
import StageOverlay from "../stage/StageOverlay";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export const SLOT_WORDS = {
  left: { photo: "Left photo", choose: "Choose left photo", change: "Change left photo" },
  right: { photo: "Right photo", choose: "Choose right photo", change: "Change right photo" },
};

function CropReporter({ onCrop }) {
  const { settled, frame } = useStage();
  const report = useEffectEvent(onCrop);
  useEffect(() => {
    report(visiblePart(settled, frame));
  }, [settled, frame]);
  return null;
}

/** One side of Compare: a photo with its own zoom, or the button that fills the slot. */
export default function Pane({ side, item, annotations, decimals, onPick, onTapLine, onCrop }) {
  const overlay = useRef(null);
  if (item?.photo.uri) {
    const lit = annotations.filter(({ quiet }) => !quiet);
    // The order of the points matters only where a line has several angles.
    const pointNumbers = lit.length === 1 && ["consecutive", "tilt"].includes(lit[0].measurement.kind);
    return (
      <PhotoStage
        photo={item.photo}
        label={SLOT_WORDS[side].photo}
        column={bodyColumnOf(item)}
        onTap={(place) => onTapLine(overlay.current.measurementAt(place))}
      >
        <StageOverlay
          ref={overlay}
          entries={annotations}
          photo={item.photo}
          decimals={decimals}
          pointNumbers={pointNumbers}
        />
        <CropReporter onCrop={onCrop} />
      </PhotoStage>
    );
  }
  return (
    <Touchable label={SLOT_WORDS[side].choose} onPress={onPick} style={styles.empty}>
      <IconTile round icon={item ? "warning" : "add"} color={item ? colors.amber : colors.white} />
      <Text variant="label" color={colors.white} centered>
        {SLOT_WORDS[side].choose}
      </Text>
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
