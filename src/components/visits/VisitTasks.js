import { groups } from "d3-array";
import uniqBy from "lodash/uniqBy";
import { StyleSheet, View } from "react-native";
import { unmatchedPoints } from "../../change/refining";
import { promptsOf } from "../../measure/named/catalog";
import { titleOf } from "../../measure/readings";
import { useHugeText } from "../../state/useTextScale";
import { colors, scaled, space } from "../../theme";
import counted from "../../utils/counted";
import { formatTaken } from "../../utils/dates";
import { placeOf, placeTitle } from "../../visits/places";
import { isUndated } from "../../visits/plan";
import questionAbout from "../../visits/questions";
import Thumbnail from "../people/Thumbnail";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";

const RETAKES = { front: "Retake front", right: "Retake right side", back: "Retake back", left: "Retake left side" };
const DISAGREEMENTS = { frontal: "Front and back disagree", sagittal: "The two sides disagree" };

const listed = (words) => [...new Set(words)].join(", ");
const titlesOf = (places) => listed(places.map(({ place }) => placeTitle(place)));
const askedPointOf = (measurement) => promptsOf(measurement)[measurement.askIndex].label;

// A task is `{ key, title, text, buttons }`, with a `photo` or an `icon`.

function problemTasks({ visit, places }, actions) {
  const asked = places
    .filter(({ problems }) => problems.length > 0)
    .map((one) => ({ one, ...questionAbout(one, visit) }));
  // A detector that cannot run fails on every photo alike, and one press tries them all.
  const keyOf = ({ one, text, answers }) => (answers[0].action === "analyze" ? text : one.place);
  return groups(asked, keyOf).map(([key, alike]) => {
    const [{ one, text, answers }] = alike;
    const buttons = answers
      .filter(({ action }) => alike.length === 1 || action !== "place")
      .map((answer) => ({
        label: alike.length > 1 && answer.action === "accept" ? "Keep them" : answer.label,
        onPress: () => alike.forEach((each) => actions.answer(each.one, answer)),
      }));
    return { key, photo: one.photo, title: titlesOf(alike.map((each) => each.one)), text, buttons };
  });
}

const placingTasks = ({ places }, actions) =>
  places.flatMap((one) => {
    const { place, photo, problems, unsure, asBefore } = one;
    if (problems.length > 0 || unsure.length + asBefore.length === 0) return [];
    const points = new Set(unsure.map(askedPointOf));
    const text = [
      unsure.length > 0 &&
        `Detection is unsure of ${counted(points.size, "point")} (${listed(points)}), needed for ${listed(unsure.map(titleOf))}.`,
      asBefore.length > 0 && `Measured last time, and still to place: ${listed(asBefore.map(titleOf))}.`,
    ];
    const buttons = [{ label: "Place points", onPress: () => actions.placePoints(one, [...unsure, ...asBefore]) }];
    return { key: `points ${place}`, photo, title: placeTitle(place), text: text.filter(Boolean).join(" "), buttons };
  });

function matchingTasks({ values }, actions) {
  const due = values.flatMap(({ value, sincePrevious }) =>
    value.name && sincePrevious ? unmatchedPoints(sincePrevious) : [],
  );
  return groups(uniqBy(due, "measurement.id"), ({ photo }) => photo.id).map(([key, own]) => {
    const [{ photo }] = own;
    const asked = own.map(({ measurement }) => measurement);
    return {
      ...{ key, icon: "locate", title: `Photo of ${formatTaken(photo)}` },
      text: `To show the change, place by hand on this photo too: ${listed(asked.map(askedPointOf))}.`,
      buttons: [{ label: "Open the earlier photo", onPress: () => actions.placePoints({ photo }, asked) }],
    };
  });
}

function disagreementTasks({ values }, actions) {
  const disputed = values.map(({ value }) => value).filter(({ disagree }) => disagree);
  return groups(disputed, ({ test, plane }) => `${test} ${plane}`).map(([key, own]) => ({
    key,
    icon: "git-compare",
    title: DISAGREEMENTS[own[0].plane],
    text: `That widens the ± of: ${listed(own.map(({ title }) => title))}. Retake the view in which the person had moved or turned.`,
    buttons: own[0].sources.map(({ photo }) => ({
      label: RETAKES[photo.view],
      onPress: () => actions.take({ place: placeOf(photo) }),
    })),
  }));
}

function dateTasks({ visit }, actions) {
  if (!isUndated(visit)) return [];
  const buttons = [{ label: "Set the date", onPress: actions.setDate }];
  return [
    {
      key: "date",
      icon: "calendar",
      title: "When were these photos taken?",
      text: "Their files hold no date.",
      buttons,
    },
  ];
}

/** What a visit still needs from the user, each with the way to do it. */
export const tasksOf = (review, actions) =>
  [dateTasks, problemTasks, placingTasks, matchingTasks, disagreementTasks].flatMap((list) => list(review, actions));

function Task({ photo, icon, title, text, buttons }) {
  const wordsOnly = useHugeText();
  const picture = photo ? (
    <Thumbnail photo={photo} style={styles.photo} />
  ) : (
    <IconTile icon={icon} color={colors.caution} size={48} />
  );
  return (
    <View role="group" aria-label={title} testID="visit-task" style={styles.task}>
      <View style={styles.finding}>
        {!wordsOnly && picture}
        <View style={styles.words}>
          <Text variant="label" color={colors.caution}>
            {title}
          </Text>
          <Text variant="caption" color={colors.body}>
            {text}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <Button key={button.label} size="compact" tone="neutral" style={styles.button} {...button} />
        ))}
      </View>
    </View>
  );
}

export default function VisitTasks({ tasks }) {
  if (tasks.length === 0) return null;
  return (
    <Card rows title="To check">
      {tasks.map(({ key, ...task }) => (
        <Task key={key} {...task} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  task: { padding: space.l, gap: space.m },
  finding: { flexDirection: "row", alignItems: "flex-start", gap: space.m },
  photo: { width: scaled(48) },
  words: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: scaled(6) },
  button: { flexGrow: 1, maxWidth: "100%" },
});
