import { ActivityIndicator, StyleSheet, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, radius, scaled, space, textScales } from "../../theme";
import { isInRound, PLACES, placeTitle } from "../../visits/places";
import TrialPicture from "../named/TrialPicture";
import LinedPhoto from "../people/LinedPhoto";
import { isLandscape } from "../people/Thumbnail";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const WITHOUT_PHOTO = { typed: "Goniometer", skipped: "Skipped", open: "Not taken" };

function statusOf({ photo, progress, measurements, problems, unsure, asBefore }, pending) {
  if (!photo) return { words: WITHOUT_PHOTO[progress] };
  if (pending) return { words: "Analyzing" };
  const caution = { icon: "alert-circle", color: colors.caution };
  if (problems.length > 0 || photo.missing) return { words: "Check", ...caution };
  const toPlace = unsure.length + asBefore.length;
  if (toPlace > 0) return { words: `${toPlace} to place`, ...caution };
  if (measurements.length === 0) return { words: "No angles", ...caution };
  return { words: "Measured", icon: "checkmark-circle", color: colors.success };
}

/** One place of a visit, small, with its state. Where a visit has few, they are `roomy`. */
export default function ViewTile({ shown, pending, selected, roomy, onPress }) {
  const twoAcross = useTextScale() > (isInRound(shown.place) ? textScales.bar : 1) || roomy;
  const { photo, measurements } = shown;
  const isWide = isLandscape(photo);
  const [title, trial] = [placeTitle(shown.place), PLACES[shown.place]];
  const { words, icon, color } = statusOf(shown, pending);
  return (
    <Touchable
      label={`${title}: ${words}`}
      selected={selected}
      onPress={onPress}
      style={[twoAcross ? styles.half : styles.quarter, isWide && styles.wide]}
    >
      <View style={[styles.ring, selected && styles.selected]}>
        <View style={[styles.picture, { aspectRatio: isWide ? 4 / 3 : 3 / 4 }]}>
          {photo?.thumbnailUri ? (
            <LinedPhoto
              {...{ photo, measurements }}
              uri={photo.thumbnailUri}
              scale={0.4}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <TrialPicture trial={trial} view={trial.view} size={twoAcross ? 104 : 60} />
          )}
          {photo && (
            <View style={styles.badge}>
              {icon ? <Icon name={icon} color={color} /> : <ActivityIndicator aria-hidden color={colors.action} />}
            </View>
          )}
        </View>
      </View>
      <Text variant="small" centered color={selected ? colors.actionText : colors.ink}>
        {title}
      </Text>
      <Text variant="small" centered color={color ?? colors.muted}>
        {words}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quarter: { width: "25%", maxWidth: scaled(104) },
  half: { width: "50%", maxWidth: scaled(140), paddingBottom: space.s },
  wide: { maxWidth: scaled(200) },
  ring: { padding: 2, borderWidth: 2.5, borderColor: colors.clear, borderRadius: radius.tile + 2, marginBottom: 2 },
  selected: { borderColor: colors.action },
  picture: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    overflow: "hidden",
    backgroundColor: colors.fill,
  },
  badge: {
    position: "absolute",
    right: space.xs,
    top: space.xs,
    width: scaled(24),
    height: scaled(24),
    borderRadius: scaled(12),
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
  },
});
