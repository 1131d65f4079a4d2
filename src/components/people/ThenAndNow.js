import { StyleSheet, View } from "react-native";
import { photoTitle } from "../../bodyTests/catalog";
import { VIEWS } from "../../measure/named/views";
import { thenAndNow } from "../../change/progressCharts";
import useChangeLinks from "../../state/change/useChangeLinks";
import { colors, radius, space } from "../../theme";
import { formatDate } from "../../utils/dates";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Thumbnail from "./Thumbnail";

/** The first and latest photo of each view in the charts, one tap from Compare. */
export default function ThenAndNow({ charts }) {
  const { compare } = useChangeLinks();
  const pairs = thenAndNow(charts);
  if (pairs.length === 0) return null;
  const alone = pairs.length === 1;
  return (
    <View style={styles.row}>
      {pairs.map(({ key, view, first, latest }) => (
        <Touchable
          key={key}
          label={`Compare first and latest, ${VIEWS[view].phrase}`}
          onPress={() => compare(first, latest)}
          style={[styles.card, alone && styles.line]}
        >
          <View style={[styles.photos, alone && styles.share]}>
            <Thumbnail photo={first} style={styles.share} />
            <Thumbnail photo={latest} style={styles.share} />
          </View>
          <View style={[styles.line, styles.words, alone && styles.share]}>
            <View style={styles.share}>
              <Text variant="label">{photoTitle(first, view)}</Text>
              <Text variant="caption">
                {alone ? `${formatDate(first.capturedAt)}\n${formatDate(latest.capturedAt)}` : "First and latest"}
              </Text>
            </View>
            <Icon name="git-compare" size={18} color={colors.action} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.m },
  card: { flex: 1, gap: space.s, padding: space.m, borderRadius: radius.card, backgroundColor: colors.card },
  photos: { flexDirection: "row", gap: space.xs },
  line: { flexDirection: "row", alignItems: "center" },
  words: { gap: space.xs },
  share: { flex: 1 },
});
