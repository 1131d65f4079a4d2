import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import useLayoutSize from "../../state/useLayoutSize";
import { PANEL_WIDTH, radius, scaled, space } from "../../theme";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Glass from "../ui/Glass";

const ROOM_TO_SEARCH = scaled(500);

/**
 * The Library's floating bar. `actions` are Button props; `onCover` is told how much of the list it hides. While
 * `searching` over a keyboard it leaves the little room there is to the results.
 */
export default function ActionBar({ actions, searching, onCover }) {
  const [room, onRoomLayout] = useLayoutSize();
  const [bar, onBarLayout] = useLayoutSize();
  const height = bar?.height ?? 0;
  const shown = !(searching && room?.height < ROOM_TO_SEARCH);
  useEffect(() => {
    onCover(shown ? height + space.l + space.s : 0);
  }, [onCover, shown, height]);

  return (
    <View style={styles.dock} onLayout={onRoomLayout}>
      {shown && (
        <Glass style={styles.bar} onLayout={onBarLayout}>
          <ActionRow style={styles.row}>
            {actions.map((action) => (
              <Button key={action.label} size="stacked" tone="plain" style={styles.button} {...action} />
            ))}
          </ActionRow>
        </Glass>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    alignItems: "center",
    padding: space.s,
    paddingBottom: space.l,
    pointerEvents: "box-none",
  },
  bar: { width: "100%", maxWidth: PANEL_WIDTH, padding: scaled(6) },
  row: { gap: 0 },
  // Five labels fill a 320-point screen, so they have no room for padding.
  button: { minHeight: scaled(52), paddingHorizontal: 0, gap: 2, borderRadius: radius.tile },
});
