import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { shownChange } from "../../change/phrases";
import { shownReadings, titleOf } from "../../measure/readings";
import { annotationsOf } from "../../overlay/annotations";
import { fitBox } from "../../overlay/viewport";
import { useApp } from "../../state/AppContext";
import useLayoutSize from "../../state/useLayoutSize";
import useSettings from "../../state/useSettings";
import { colors, hintColors, space, TARGET } from "../../theme";
import { plainChanges } from "../../visits/followUp";
import { placeOf, placePhrase } from "../../visits/places";
import Verdict from "../change/Verdict";
import NumberDisc from "../stage/NumberDisc";
import Overlay from "../stage/Overlay";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** The photo with its lines, as large as the card and the screen allow. */
function AnnotatedPhoto({ photo, annotations, decimals }) {
  const [size, onLayout] = useLayoutSize();
  const screen = useWindowDimensions();
  const { width, height } = fitBox(photo, { x: 0, y: 0, width: (size ?? screen).width, height: screen.height * 0.5 });
  return (
    <View style={[styles.stage, { height }]} onLayout={onLayout}>
      {size && (
        <View style={{ width, height }}>
          <Image
            accessibilityLabel={`Photo ${placePhrase(placeOf(photo))}`}
            source={{ uri: photo.uri }}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          <Overlay {...{ photo, width, height, decimals }} entries={annotations} pointNumbers={false} />
        </View>
      )}
    </View>
  );
}

/** What a measurement reads on this photo. A plain one has no value for the visit, so its change is given here. */
function MeasurementRow({ annotation: { measurement, number, color, quiet }, shown, decimals, onPress }) {
  const changesOf = plainChanges(shown, shown.earlier, decimals);
  const changes = changesOf(measurement).map((one) => shownChange(one, decimals));
  return (
    <Touchable
      testID="visit-measurement"
      accessibilityHint="Shows it on the photo"
      selected={!quiet}
      onPress={onPress}
      style={[styles.row, !quiet && styles.read]}
    >
      <NumberDisc number={number} color={color} />
      <View style={styles.fill}>
        <Text variant="caption">{titleOf(measurement)}</Text>
        {shownReadings(measurement, shown.photo, decimals).map(({ text, plusMinusText }, index) => (
          <View key={index} style={styles.reading}>
            <Text variant="label" figures>
              {changes[index]?.fromTo ?? text}
              {!changes[index] && <Text variant="caption">{` ${plusMinusText}`}</Text>}
            </Text>
            {changes[index] && <Verdict change={changes[index]} />}
          </View>
        ))}
      </View>
    </Touchable>
  );
}

/** The place of a review that is `shown`: its photo with the angle that is being read, or the ways to fill it. */
export default function ViewDetails({ shown, pending, actions }) {
  const decimals = useSettings((settings) => settings.decimals);
  const { clientId } = useApp();
  const [chosenId, setChosenId] = useState(null);
  const { place, photo, measurements, problems } = shown;

  if (!photo?.uri) {
    const way = { size: "stacked", tone: "neutral" };
    return (
      <Card>
        <Text centered>
          {photo ? "This photo’s file is missing." : `This visit has no photo ${placePhrase(place)}.`}
        </Text>
        {!clientId && (
          <ActionRow>
            <Button {...way} label="Take it" icon="camera" onPress={() => actions.take(shown)} />
            <Button {...way} label="Import" icon="images" onPress={() => actions.importPhoto(shown)} />
            <Button {...way} label="Library" icon="albums" onPress={() => actions.chooseFromLibrary(shown)} />
          </ActionRow>
        )}
      </Card>
    );
  }

  const readId = (measurements.find(({ id }) => id === chosenId) ?? measurements[0])?.id;
  const annotations = annotationsOf(measurements, readId);
  const small = { size: "compact", tone: "neutral" };
  return (
    <Card rows>
      {!clientId && (
        <View style={styles.tools}>
          {!pending && problems.length === 0 && annotations.length === 0 && (
            <Button size="compact" label="Analyze posture" icon="body" onPress={() => actions.analyze(shown)} />
          )}
          <View style={styles.buttons}>
            <ActionRow style={styles.fill}>
              <Button
                {...small}
                label="Adjust"
                icon="move"
                busy={pending}
                onPress={() => actions.adjust(shown, readId)}
              />
              <Button {...small} label="Retake" icon="camera" onPress={() => actions.take(shown)} />
            </ActionRow>
            <IconButton
              label="More"
              icon="ellipsis-horizontal"
              tone="neutral"
              onPress={() => actions.openMenu(shown)}
            />
          </View>
        </View>
      )}
      <AnnotatedPhoto key={photo.id} {...{ photo, annotations, decimals }} />
      {annotations.map((annotation) => (
        <MeasurementRow
          key={annotation.measurement.id}
          {...{ annotation, shown, decimals }}
          onPress={() => setChosenId(annotation.measurement.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { padding: space.m, gap: space.s },
  buttons: { flexDirection: "row", alignItems: "center", gap: space.s },
  stage: { alignItems: "center", backgroundColor: colors.black },
  row: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  read: { backgroundColor: hintColors.editing.fill },
  reading: { gap: space.xs },
});
