import { StyleSheet } from "react-native";
import { colors, scaled } from "../../theme";
import Pinned from "../stage/Pinned";
import Icon from "../ui/Icon";

const SIDE = scaled(22);

/** Marks the centre of each cover, where it can be grabbed; the selected one is larger and carries arrows. */
export default function CoverHandles({ covers, selected }) {
  return covers.map(({ x, y }, handle) => (
    <Pinned
      key={handle}
      anchor={{ x, y, handle }}
      dx={-SIDE / 2}
      dy={-SIDE / 2}
      style={[styles.handle, handle === selected && styles.selected]}
    >
      <Icon name={handle === selected ? "move" : "ellipse"} size={handle === selected ? 15 : 7} color={colors.white} />
    </Pinned>
  ));
}

const styles = StyleSheet.create({
  handle: { width: SIDE, height: SIDE, alignItems: "center", justifyContent: "center", borderRadius: SIDE / 2 },
  selected: { backgroundColor: colors.action },
});
