import { StyleSheet, View } from "react-native";
import { disagreementOf, shownChange, shownCounted } from "../../change/phrases";
import { refinablePairs } from "../../change/refining";
import { useApp } from "../../state/AppContext";
import useChangeLinks from "../../state/change/useChangeLinks";
import useSettings from "../../state/useSettings";
import useTextScale from "../../state/useTextScale";
import { colors, scaled, space, TARGET, textScales } from "../../theme";
import { formatDate } from "../../utils/dates";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Verdict from "./Verdict";

/**
 * One of `countedValues` as a row of a card, beside the earlier value of its `change` if it has one. A press opens
 * their photos. `start` leads the title.
 */
export default function ChangeRow({ value, change, title = value.title, start, onPress, style, ...rest }) {
  const decimals = useSettings((settings) => settings.decimals);
  const refineWidth = 2 * space.l + scaled(46) * useTextScale(textScales.table);
  const links = useChangeLinks();
  const { text, plusMinusText } = shownCounted(value, decimals);
  const shown = change && shownChange(change, decimals);
  // An arrow between two methods would read as a change in the person.
  const compared = change && change.verdict !== "otherMethod";
  const date = change && formatDate(change.earlier.at);
  const caution = disagreementOf(value, change);
  const spoken = shown ? `${value.title}, since ${date}. ${shown.spoken}` : `${value.title}. ${text} ${plusMinusText}`;
  const refinable = !useApp().clientId && change && refinablePairs(change).length > 0;
  return (
    <View testID="change-row" {...rest}>
      <Touchable
        label={caution ? `${spoken}. ${caution}` : spoken}
        accessibilityHint={
          onPress || value.sources.length === 0 ? undefined : change ? "Compares the two photos" : "Opens its photo"
        }
        onPress={onPress ?? (() => (change ? links.compareValues(change) : links.openValue(value)))}
        style={[styles.row, style]}
      >
        <View style={[styles.heading, refinable && { paddingRight: refineWidth - space.m }]}>
          {start}
          <Text variant="caption" style={styles.title}>
            {!date ? title : title ? `${title} · since ${date}` : `Since ${date}`}
          </Text>
        </View>
        <View testID="values" style={styles.values}>
          <Text variant="label" figures>
            {compared ? shown.ends[0] : text}
          </Text>
          <Text variant={compared ? "label" : "caption"} figures>
            {compared ? `→ ${shown.ends[1]}` : plusMinusText}
          </Text>
        </View>
        {shown && <Verdict change={shown} />}
        {caution && (
          <Text variant="caption" color={colors.caution}>
            {caution}
          </Text>
        )}
      </Touchable>
      {refinable && (
        <Touchable
          label={`Refine ${value.title}`}
          accessibilityHint="Narrows the ± by placing its points by hand"
          onPress={() => links.refine(change)}
          style={[styles.refine, { width: refineWidth }]}
        >
          <Text variant="label" color={colors.actionText} maxFontSizeMultiplier={textScales.table}>
            Refine
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.m },
  heading: { flexDirection: "row", alignItems: "center", gap: space.s },
  title: { flexShrink: 1 },
  values: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.xs },
  refine: { position: "absolute", top: 0, right: 0, height: TARGET, alignItems: "center", justifyContent: "center" },
});
