import { StyleSheet } from "react-native";
import { useHugeText } from "../../state/useTextScale";
import { colors, radius, space } from "../../theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Row, { Chevron } from "./Row";

/** One option of a chooser: an icon (or a drawing, as `glyph`), a title and a subtitle. */
export default function ChooserCard({ icon, glyph, color = colors.action, selected, ...rest }) {
  const huge = useHugeText();
  const tile = (
    <IconTile icon={icon} color={color} size={glyph ? 64 : 44}>
      {glyph}
    </IconTile>
  );
  return (
    <Row start={tile} selected={selected} style={styles.card} {...rest}>
      {selected ? <Icon name="checkmark-circle" size={22} color={colors.action} /> : !huge && <Chevron />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.s, paddingLeft: space.s, borderRadius: radius.card, backgroundColor: colors.card },
});
