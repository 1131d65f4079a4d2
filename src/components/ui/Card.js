import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../theme";
import Text from "./Text";

/** A white section of a page. With `rows`, its children run edge to edge with a line between them. */
export default function Card({ title, footer, rows, style, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" aria-level={2} variant="label" color={colors.muted} style={styles.aside}>
          {title}
        </Text>
      )}
      <View style={[styles.card, !rows && styles.padded, style]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {rows && index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
      {footer && (
        <Text variant="caption" style={styles.aside}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  aside: { paddingHorizontal: space.l },
  card: { borderRadius: radius.card, backgroundColor: colors.card, overflow: "hidden" },
  padded: { padding: space.l, gap: space.m },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: space.l, backgroundColor: colors.hairline },
});
