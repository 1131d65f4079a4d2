import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { VIEWS } from "../../measure/named/views";
import { colors, radius, scaled, space } from "../../theme";
import { formatDate } from "../../utils/dates";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Thumbnail from "./Thumbnail";

/** A visit's four views. It opens the visit's review. */
export default function VisitCard({ visit: { id, startedAt, finishedAt, note, photos } }) {
  const navigation = useNavigation();
  const date = formatDate(startedAt);
  return (
    <Touchable
      label={finishedAt ? `Visit of ${date}` : `Unfinished visit of ${date}`}
      onPress={() => navigation.navigate("VisitReview", { visitId: id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="subtitle" style={styles.date}>
          {date}
        </Text>
        {!finishedAt && <Chip tone="caution" label="Unfinished" />}
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      </View>
      <View style={styles.row}>
        {Object.keys(VIEWS).map((view) => {
          const photo = photos.findLast((each) => each.view === view);
          return (
            <View key={view} style={styles.view}>
              {photo ? <Thumbnail photo={photo} /> : <View style={styles.untaken} />}
              <Text variant="small" centered color={colors.muted}>
                {VIEWS[view].short}
              </Text>
            </View>
          );
        })}
      </View>
      {note ? <Text numberOfLines={2}>{note}</Text> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.l, borderRadius: radius.card, backgroundColor: colors.card },
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  date: { flex: 1 },
  view: { flex: 1, gap: space.xs },
  untaken: {
    aspectRatio: 3 / 4,
    borderRadius: radius.hint,
    borderWidth: scaled(1),
    borderStyle: "dashed",
    borderColor: colors.track,
  },
});
