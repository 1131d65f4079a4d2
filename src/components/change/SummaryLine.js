import { StyleSheet, View } from "react-native";
import { hasGoal } from "../../change/pins";
import { refinablePairs } from "../../change/refining";
import { lineDetails } from "../../change/summary";
import { photoPairs } from "../../change/values";
import { VIEWS } from "../../measure/named/views";
import { closeUpOf } from "../../overlay/framing";
import { useApp } from "../../state/AppContext";
import useChangeLinks from "../../state/change/useChangeLinks";
import { useWithFiles } from "../../state/useStored";
import { colors, isTablet, radius, space, TARGET, textScales } from "../../theme";
import { formatDate } from "../../utils/dates";
import LinedPhoto from "../people/LinedPhoto";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Verdict from "./Verdict";

// One of the `lines` of a `summaryOf`: its row, its photos and its dialog.

const pairBehind = ({ value, change }) => change && photoPairs(change.earlier, value)[0];

function sourceOption(line, links) {
  const { value, change } = line;
  if (pairBehind(line)) {
    return { icon: "git-compare", title: "Compare the photos", onPress: () => links.compareValues(change) };
  }
  const [icon, title] = value.typed
    ? ["create", "Edit the reading"]
    : value.videoId
      ? ["videocam", "Open the video"]
      : ["image", "Open the photo"];
  return { icon, title, onPress: () => links.openValue(value) };
}

/** What was measured: then beside now, or a first value's views. None where a file is lost. */
function useCloseUps(line) {
  const pair = pairBehind(line);
  const sources = pair ?? line.value.sources;
  const photos = useWithFiles(sources.map(({ photo }) => photo));
  if (photos?.some(({ uri }) => !uri)) return [];
  return sources.map(({ photo, measurement }, index) => ({
    ...{ photo, measurement, uri: photos?.[index].uri },
    caption: (!pair && VIEWS[measurement.view]?.title) || formatDate(photo.capturedAt),
  }));
}

function CloseUps({ line, closeUps, onPress }) {
  if (closeUps.length === 0) return null;
  return (
    <Touchable label={`Close-up of ${line.value.title}`} onPress={onPress} style={styles.photos}>
      {closeUps.map(({ photo, measurement, uri, caption }) => (
        <View key={measurement.id} style={styles.words}>
          <LinedPhoto
            {...{ photo, uri }}
            measurements={[measurement]}
            region={closeUpOf(measurement.points, photo)}
            scale={isTablet ? 1 : 0.8}
            style={styles.photo}
          />
          <Text variant="small" centered maxFontSizeMultiplier={textScales.bar}>
            {caption}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

export function LinePhotos({ line }) {
  const { onPress } = sourceOption(line, useChangeLinks());
  return <CloseUps line={line} closeUps={useCloseUps(line)} onPress={onPress} />;
}

/** Without `onPin` and `onGoal`, it cannot be pinned. */
export function LineModal({ line, onPin, onGoal, onClose }) {
  const { clientId } = useApp();
  const links = useChangeLinks();
  const closeUps = useCloseUps(line);
  const { value, change, pin } = line;
  const refine = { icon: "locate", title: "Refine", subtitle: "Place its points by hand to narrow the ±" };
  const options = [
    !(clientId && value.typed) && sourceOption(line, links),
    !clientId && change && refinablePairs(change).length > 0 && { ...refine, onPress: () => links.refine(change) },
    onPin && { icon: "bookmark", title: pin ? "Unpin" : "Pin", onPress: onPin },
    onGoal && { icon: "flag", title: hasGoal(pin) ? "Change goal" : "Set goal", onPress: onGoal },
  ].filter(Boolean);
  const chooses = (option) => () => {
    onClose();
    option.onPress();
  };
  return (
    <ChooserModal title={value.title} closeLabel="Done" onClose={onClose}>
      <CloseUps {...{ line, closeUps }} onPress={chooses(options[0])} />
      {options.map((option) => (
        <ChooserCard key={option.title} {...option} onPress={chooses(option)} />
      ))}
      <Text variant="caption" style={styles.details}>
        {lineDetails(line)}
      </Text>
    </ChooserModal>
  );
}

/** Under a headline that `isDated`, or that says that all are first values (`isFirst`), a line does not say so again. */
export default function SummaryLine({ line, isDated, isFirst, onPress }) {
  const { sentence, fromTo, verdict, verdictText, figures, dates, asides, cautions, pin } = line;
  const remarks = [fromTo, !isDated && dates, ...asides].filter(Boolean).join(" · ");
  const isBrief = isFirst && !hasGoal(pin);
  return (
    <Touchable
      testID="summary-line"
      label={[sentence, figures ? `${verdictText}: ${figures}` : verdictText, remarks, pin && "Pinned", ...cautions]
        .filter(Boolean)
        .join(". ")}
      accessibilityHint="Shows its details, photos and goal"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <View style={isBrief && styles.brief}>
          <Text testID="sentence" variant="subtitle" style={styles.sentence}>
            {sentence}
          </Text>
          {!verdict && <Text variant="caption">{isBrief ? figures : `${verdictText}, ${figures}`}</Text>}
        </View>
        {remarks !== "" && <Text variant="caption">{remarks}</Text>}
        {verdict && <Verdict change={{ verdict, verdictText, detail: figures }} />}
        {cautions.length > 0 && (
          <Text variant="caption" color={colors.caution}>
            {cautions[0]}
          </Text>
        )}
      </View>
      <Icon name={pin ? "bookmark" : "chevron-forward"} size={16} color={pin ? colors.action : colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: space.xs },
  brief: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.s },
  sentence: { flexShrink: 1 },
  photos: { flexDirection: "row", gap: space.xs },
  photo: { height: isTablet ? 280 : 144, borderRadius: radius.field },
  details: { paddingHorizontal: space.s },
});
