import { Image } from "expo-image";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { annotationsOn, SLOTS } from "../../compare/comparison";
import { bodyColumnOf, visiblePart } from "../../compare/layout";
import { viewTitleOf } from "../../compare/table";
import { annotationsOf } from "../../overlay/annotations";
import { colors, radius, space, TARGET, textScales } from "../../theme";
import { formatTaken } from "../../utils/dates";
import OwnerChip from "../stage/OwnerChip";
import PhotoStage from "../stage/PhotoStage";
import { useStage } from "../stage/StageContext";
import StageOverlay from "../stage/StageOverlay";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";
import BlendLayer from "./BlendLayer";
import EmptyPane from "./EmptyPane";

export const SLOT_WORDS = {
  left: { photo: "Left photo", choose: "Choose left photo", change: "Change left photo" },
  right: { photo: "Right photo", choose: "Choose right photo", change: "Change right photo" },
};

/** The person whom both photos show, who is then named once, in the header. */
export const commonOwnerOf = ({ left, right }) =>
  left?.photo.personId === right?.photo.personId ? left?.photo.personId : undefined;

function CropReporter({ onCrop }) {
  const { settled, frame } = useStage();
  const report = useEffectEvent(onCrop);
  useEffect(() => {
    report(visiblePart(settled, frame));
  }, [settled, frame]);
  return null;
}

/** One side of Compare: a photo with its own zoom, or the button that fills the slot. */
function Pane({ side, item, annotations, decimals, onPick, onTapLine, onCrop }) {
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
          quietLabels={false}
          pastEdges
        />
        <CropReporter onCrop={onCrop} />
      </PhotoStage>
    );
  }
  return (
    <EmptyPane label={SLOT_WORDS[side].choose} problem={item && "This photo’s file is missing"} onPress={onPick} />
  );
}

// More badges than this would hide the body in half a phone's width.
const MOST_BRIGHT = 2;

function ownAnnotations(measurements = [], tappedId) {
  const tapped = measurements.some(({ id }) => id === tappedId);
  return annotationsOf(measurements, tapped || measurements.length > MOST_BRIGHT ? tappedId : undefined);
}

/** The date, view and label of the photo in a slot; pressing it picks another. */
function SlotButton({ side, item, onPress }) {
  const date = formatTaken(item.photo);
  const details = [viewTitleOf(item), item.photo.label].filter(Boolean);
  return (
    <Touchable
      label={SLOT_WORDS[side].change}
      accessibilityHint={[date, ...details].join(", ")}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.fill}>
        <Text variant="label" color={colors.white} figures>
          {date}
        </Text>
        {details.length > 0 && (
          <Text variant="small" color={colors.mutedOnBlack} numberOfLines={1}>
            {details.join(" · ")}
          </Text>
        )}
      </View>
      <Icon name="chevron-down" size={14} color={colors.white} />
    </Touchable>
  );
}

function BlendedPhoto({ store, uri, box }) {
  const blend = useStore(store, (state) => state.blend);
  return (
    <BlendLayer box={box} blend={blend}>
      <Image
        source={uri}
        accessibilityLabel=""
        contentFit="fill"
        cachePolicy="memory"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </BlendLayer>
  );
}

/** The two slots: side by side, showing the `lit` line if there is one, or overlaid by an `alignment`. */
export default function CompareStage({ store, items, lit, alignment, decimals, onPick }) {
  const [tapped, setTapped] = useState({ left: null, right: null });
  const annotations = useMemo(
    () =>
      SLOTS.map((side) => (lit ? annotationsOn(side, [lit]) : ownAnnotations(items[side]?.measurements, tapped[side]))),
    [items, lit, tapped],
  );

  return (
    <>
      <TextScaleLimit most={textScales.bar}>
        <View style={styles.slots}>
          {SLOTS.map((side) => (
            <View key={side} testID={`${side}-slot`} style={styles.slot}>
              {!commonOwnerOf(items) && <OwnerChip personId={items[side]?.photo.personId} />}
              {items[side] && <SlotButton side={side} item={items[side]} onPress={() => onPick(side)} />}
            </View>
          ))}
        </View>
      </TextScaleLimit>
      {alignment ? (
        <PhotoStage
          photo={items.left.photo}
          label="Both photos, overlaid"
          layers={<BlendedPhoto store={store} uri={items.right.photo.uri} box={alignment.box} />}
        />
      ) : (
        <View style={styles.panes}>
          {SLOTS.map((side, index) => (
            <View key={side} testID={`${side}-pane`} style={styles.fill}>
              <Pane
                side={side}
                decimals={decimals}
                item={items[side]}
                annotations={annotations[index]}
                onPick={() => onPick(side)}
                onTapLine={(id) => setTapped({ ...tapped, [side]: id })}
                onCrop={(crop) => store.getState().setCrop(side, crop)}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slots: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: space.s,
    paddingHorizontal: space.s,
    paddingBottom: space.s,
  },
  slot: { flex: 1, gap: space.xs },
  button: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.s + 2,
    paddingRight: space.xs + 2,
    borderRadius: radius.field,
    backgroundColor: colors.fillOnBlack,
  },
  panes: { flex: 1, flexDirection: "row", gap: 2 },
  fill: { flex: 1 },
});
