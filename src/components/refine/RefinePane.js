import { useMemo } from "react";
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
import { colors, radius, scaled, shadows, space } from "../../theme";
import { formatDate } from "../../utils/dates";
import Loupe from "../stage/Loupe";
import { NudgeTarget } from "../stage/Nudging";
import PhotoStage from "../stage/PhotoStage";
import Pinned from "../stage/Pinned";
import StageOverlay from "../stage/StageOverlay";
import Chip from "../ui/Chip";

const PHOTO_NAMES = ["Earlier photo", "Later photo"];
const POINT_NAMES = [(label) => `${label} on the earlier photo`, (label) => `${label} on the later photo`];
const RING = scaled(28);

/** The point in hand, as a ring that leaves the spot in view. */
function Sight({ anchor, placed }) {
  const color = placed ? colors.level : colors.amber;
  return (
    <Pinned anchor={anchor} dx={-RING / 2} dy={-RING / 2}>
      <View style={[styles.ring, { borderColor: color, borderStyle: placed ? "solid" : "dashed" }]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
    </Pinned>
  );
}

/** One of Refine's two photos, close in on the step's point. */
export default function RefinePane({ store, side, decimals }) {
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
            <Sight anchor={handles[0]} placed={done} />
            <NudgeTarget
              photo={photo}
              anchor={handles[0]}
              label={`${POINT_NAMES[side](promptsOf(measurement)[index].label)}, ${done ? "placed" : "not yet placed"}`}
              selected={chosen}
              onNudge={(dx, dy) => actions.nudge(side, dx, dy)}
              onPress={() => actions.choose(side)}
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
  ring: {
    width: RING,
    height: RING,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RING / 2,
    borderWidth: 2,
    boxShadow: shadows.glow(colors.black),
  },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
