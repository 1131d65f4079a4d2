import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { VIEWS } from "../../measure/named/views";
import useTextScale from "../../state/useTextScale";
import { colors, radius, scaled, space, textScales } from "../../theme";
import { formatDate } from "../../utils/dates";
import { isInRound, placeTitle } from "../../visits/places";
import { photoOf, placesOf } from "../../visits/plan";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Thumbnail, { isLandscape } from "./Thumbnail";

/** A visit's photos. It opens the visit's review. */
export default function VisitCard({ visit }) {
  const { id, startedAt, finishedAt, note } = visit;
  const navigation = useNavigation();
  const wide = { width: useTextScale() > 1 || visit.photos.some(isLandscape) ? "50%" : "33%" };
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
      <View style={styles.places}>
        {placesOf(visit).map((place) => {
          const photo = photoOf(visit, place);
          return (
            <View key={place} style={[styles.place, !isInRound(place) && wide]}>
              {photo ? <Thumbnail photo={photo} /> : <View style={styles.untaken} />}
              <Text variant="small" centered color={colors.muted} maxFontSizeMultiplier={textScales.table}>
                {isInRound(place) ? VIEWS[place].short : placeTitle(place)}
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
  places: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  place: { width: "25%", padding: space.xs, gap: space.xs },
  untaken: {
    aspectRatio: 3 / 4,
    borderRadius: radius.hint,
    borderWidth: scaled(1),
    borderStyle: "dashed",
    borderColor: colors.track,
  },
});
