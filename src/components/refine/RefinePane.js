import { useImperativeHandle, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { focusOf, isPlaced, withPlaced } from "../../change/refining";
import { promptsOf } from "../../measure/named/catalog";
import { annotationsOf } from "../../overlay/annotations";
import { handlesOf } from "../../overlay/steps";
import { useApp } from "../../state/AppContext";
import { stepOf } from "../../state/change/createRefineStore";
import { byHand } from "../../state/measure/points";
import useStickerFinder from "../../state/useStickerFinder";
import { colors, radius, scaled, shadows, space, TARGET } from "../../theme";
import { formatDate } from "../../utils/dates";
import Loupe from "../stage/Loupe";
import { NUDGES } from "../stage/NudgePad";
import PhotoStage from "../stage/PhotoStage";
import Pinned from "../stage/Pinned";
import { useStage } from "../stage/StageContext";
import StageOverlay from "../stage/StageOverlay";
import Chip from "../ui/Chip";
import Touchable from "../ui/Touchable";

const PHOTO_NAMES = ["Earlier photo", "Later photo"];
const POINT_NAMES = [(label) => `${label} on the earlier photo`, (label) => `${label} on the later photo`];
const ACTIONS = [{ name: "activate" }, ...NUDGES.map(({ name, label }) => ({ name, label }))];

/**
 * The point in hand, as a ring that leaves the spot in view. It is the point's button for screen readers and
 * keyboards; fingers pass through to the stage. Its `ref` nudges it.
 */
function Target({ anchor, name, placed, chosen, photo, onChoose, onNudge, ref }) {
  const zoom = useStage().settled.width / photo.width;
  const nudge = (dx, dy) => onNudge(dx, dy, zoom);
  useImperativeHandle(ref, () => ({ nudge }));

  function act({ nativeEvent: { actionName } }) {
    const way = NUDGES.find((one) => one.name === actionName);
    if (way) nudge(way.dx, way.dy);
    else onChoose();
  }

  const color = placed ? colors.level : colors.amber;
  return (
    <Pinned anchor={anchor} dx={-TARGET / 2} dy={-TARGET / 2}>
      <Touchable
        label={`${name}, ${placed ? "placed" : "not yet placed"}`}
        selected={chosen}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={act}
        onAccessibilityTap={onChoose}
        onPress={onChoose}
        style={styles.target}
      >
        <View style={[styles.ring, { borderColor: color, borderStyle: placed ? "solid" : "dashed" }]}>
          <View style={[styles.dot, { backgroundColor: color }]} />
        </View>
      </Touchable>
    </Pinned>
  );
}

/** One of Refine's two photos, close in on the step's point. The `ref` has `nudge(dx, dy)`. */
export default function RefinePane({ store, side, decimals, ref }) {
  const { haptics } = useApp().device;
  const state = useStore(store);
  const { actions, placed } = state;
  const { pair, index } = stepOf(state);
  const source = pair[side];
  const { photo } = source;
  const findSticker = useStickerFinder(photo.uri);
  const focus = useMemo(() => focusOf(source, index), [source, index]);
  const annotations = useMemo(() => annotationsOf([withPlaced(source, placed)]), [source, placed]);
  const [{ measurement, color }] = annotations;
  const handles = useMemo(() => handlesOf(measurement).filter((one) => one.index === index), [measurement, index]);

  const placing = index !== null;
  const done = placing && isPlaced(source, index, placed);
  const chosen = placing && state.side === side;

  async function place(at, box) {
    if (!placing) return;
    haptics.heavy();
    if (await actions.place(side, byHand(at, box, photo), findSticker)) haptics.light();
  }

  return (
    <View style={[styles.pane, chosen && styles.chosen]}>
      <PhotoStage
        photo={photo}
        label={PHOTO_NAMES[side]}
        focus={focus}
        handles={handles}
        onTap={(tap) => place(tap, tap.box)}
        onTapTakenBack={actions.takeBack}
        onGrab={() => haptics.medium()}
        onDrop={place}
      >
        {placing ? (
          <>
            <Target
              ref={ref}
              anchor={handles[0]}
              name={POINT_NAMES[side](promptsOf(measurement)[index].label)}
              placed={done}
              chosen={chosen}
              photo={photo}
              onChoose={() => actions.choose(side)}
              onNudge={(dx, dy, zoom) => actions.nudge(side, dx, dy, zoom)}
            />
            <Loupe photo={photo} measurement={measurement} color={color} />
          </>
        ) : (
          <StageOverlay entries={annotations} photo={photo} decimals={decimals} pointNumbers={false} />
        )}
      </PhotoStage>
      <Chip
        label={formatDate(photo.capturedAt)}
        icon={done && "checkmark"}
        tone={done ? "level" : "dark"}
        style={styles.date}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: "hidden", borderRadius: radius.tile, borderWidth: 2, borderColor: colors.clear },
  chosen: { borderColor: colors.white },
  date: { position: "absolute", top: space.s, left: space.s, right: space.s, pointerEvents: "none" },
  target: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  ring: {
    width: scaled(28),
    height: scaled(28),
    alignItems: "center",
    justifyContent: "center",
    borderRadius: scaled(14),
    borderWidth: 2,
    boxShadow: shadows.glow(colors.black),
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
