import { useState } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { CHANGE_NOTE, shownChange, shownCounted } from "../change/phrases";
import ChangeRow from "../components/change/ChangeRow";
import { Outlines, TIMES, TimeSwatch } from "../components/compare/Outlines";
import ImageActions from "../components/images/ImageActions";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import EmptyState from "../components/ui/EmptyState";
import ErrorState from "../components/ui/ErrorState";
import Icon from "../components/ui/Icon";
import IconButton from "../components/ui/IconButton";
import Page from "../components/ui/Page";
import Pills from "../components/ui/Pills";
import Text from "../components/ui/Text";
import Touchable from "../components/ui/Touchable";
import { OUTLINE_NOTE } from "../measure/disclaimer";
import { VIEWS } from "../measure/named/views";
import { numberBeside } from "../reports/identity";
import useThenAndNow from "../state/compare/useThenAndNow";
import useFlattened from "../state/flatten/useFlattened";
import useDialogs from "../state/useDialogs";
import useLayoutSize from "../state/useLayoutSize";
import useSettings from "../state/useSettings";
import useDoubtCheck from "../state/visits/useDoubtCheck";
import { colors, radius, space, TARGET } from "../theme";
import { midSentence } from "../utils/capitalise";
import { formatDate, formatTaken, formatTakenAt, takenOn } from "../utils/dates";
import { fileName } from "../utils/fileName";

const TITLE = "Then and now";
const NOTES = `${OUTLINE_NOTE} ${CHANGE_NOTE}`;

function lineOf({ value, change }, decimals) {
  const { text, plusMinusText } = shownCounted(value, decimals);
  const shown = change && shownChange(change, decimals);
  const move = shown?.moveText && `${shown.moveText} than before`;
  return {
    title: value.title,
    finding: shown ? (move ?? midSentence(shown.verdictText)) : `only on ${formatDate(value.at)}`,
    figures: shown?.plusMinusText ? `${shown.fromTo} (${shown.plusMinusText})` : `${text} ${plusMinusText}`,
  };
}

/** Says which outline is which, and offers the other dates. */
function TimeKey({ time, shot, options, onChoose }) {
  const dialogs = useDialogs();
  const words = `${time.title}: ${formatTaken(shot.photo)}`;
  async function choose() {
    const optionOf = (one) => ({
      icon: one === shot ? "checkmark-circle" : "calendar",
      title: formatTakenAt(one.photo),
      value: one.occasion,
    });
    const occasion = await dialogs.choose({ title: time.title, options: options.map(optionOf) });
    if (occasion) onChoose({ [time.key]: occasion });
  }
  const Frame = options.length > 1 ? Touchable : View;
  return (
    <Frame style={styles.key} {...(options.length > 1 && { label: words, onPress: choose })}>
      <TimeSwatch time={time} />
      <Text variant="small" color={colors.white} aria-label={words} style={styles.words}>
        {formatTaken(shot.photo)}
      </Text>
      {options.length > 1 && <Icon name="chevron-down" size={14} color={colors.white} />}
    </Frame>
  );
}

function Stage({ drawing, problem, retry, onFraming, children }) {
  const [size, onLayout] = useLayoutSize();
  const height = Math.max(260, 0.52 * useWindowDimensions().height);
  const isWhole = drawing.framing === "whole";
  return (
    <View style={styles.stage} onLayout={onLayout}>
      {drawing.outlines && size ? (
        <>
          <View accessible role="img" aria-label="The two outlines, lined up at the feet">
            <Outlines {...drawing} width={size.width} height={height} />
          </View>
          <IconButton
            label={isWhole ? "Show the upper body" : "Show the whole body"}
            icon={isWhole ? "expand" : "contract"}
            tone="dark"
            onPress={() => onFraming(isWhole ? "trunk" : "whole")}
            style={styles.zoom}
          />
        </>
      ) : (
        <View style={[styles.waiting, { minHeight: height }]}>
          {!problem && <ActivityIndicator aria-label="Tracing" color={colors.white} />}
          <Text aria-live="polite" centered color={colors.white}>
            {problem?.text ?? "Tracing the outlines…"}
          </Text>
          {problem?.canRetry && <Button size="compact" label="Try again" onPress={retry} />}
        </View>
      )}
      <View style={styles.keys}>{children}</View>
    </View>
  );
}

function Comparison({ person, views, view, pair, options, outlines, rows, problem, retry, choose }) {
  const { decimals, lengthUnit } = useSettings();
  const mayShare = useDoubtCheck();
  const [framing, setFraming] = useState("whole");
  const photos = pair.map(({ photo }) => photo);
  const [from, to] = photos.map(takenOn);
  // The two are drawn equally tall, so no one scale bar fits someone who has grown.
  const heightCm = photos[0].heightCm === photos[1].heightCm ? photos[0].heightCm : null;
  const drawing = { outlines, framing, heightCm, lengthUnit };
  const words = { title: `${TITLE}, ${VIEWS[view].phrase}`, dates: photos.map(formatTaken), notes: NOTES };
  const lines = rows.map((row) => lineOf(row, decimals));
  const drawn = useFlattened("outlines", outlines && { ...drawing, ...words, lines });

  const actions = drawn.error ? (
    <Button tone="neutral" label="Could not draw the image. Try again" onPress={drawn.retry} />
  ) : (
    <ImageActions
      image={drawn.image}
      name={fileName(["Stanceline outlines", numberBeside(null, person), from, "to", to], "jpg")}
      mayShare={() => mayShare({ mediaIds: photos.map(({ id }) => id) })}
    />
  );
  return (
    <Page title={TITLE} subtitle={person.name} footer={actions}>
      <View style={styles.top}>
        {views.length > 1 && (
          <Pills
            label="View"
            options={views.map((one) => ({ value: one.view, label: VIEWS[one.view].title }))}
            value={view}
            onChange={(chosen) => choose({ view: chosen })}
          />
        )}
        <Stage {...{ drawing, problem, retry }} onFraming={setFraming}>
          {TIMES.map((time, index) => (
            <TimeKey key={time.key} time={time} shot={pair[index]} options={options[index]} onChoose={choose} />
          ))}
        </Stage>
      </View>
      <Card rows footer={`${NOTES} What you share from here has no photo and no name.`}>
        {rows.map(({ value, change }) => (
          <ChangeRow
            key={value.key}
            {...{ value, change }}
            title={change ? value.title : `${value.title} · only on ${formatDate(value.at)}`}
          />
        ))}
      </Card>
    </Page>
  );
}

/** A person's outlines at two dates, over each other. */
export default function ThenAndNowScreen({ route }) {
  const { error, ...shown } = useThenAndNow(route.params);
  if (shown.person && shown.view) return <Comparison {...shown} />;
  return (
    <Page scroll={false} title={TITLE}>
      {error && <ErrorState title="Could not open the outlines" error={error} />}
      {shown.views && (
        <EmptyState
          icon="layers"
          title="Nothing to lay over yet"
          message="It takes two visits with a standing photo from the same side."
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.s },
  stage: { borderRadius: radius.card, backgroundColor: colors.black, overflow: "hidden" },
  waiting: { alignItems: "center", justifyContent: "center", gap: space.m, padding: space.xl },
  zoom: { position: "absolute", top: space.xs, right: space.xs },
  keys: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly", paddingHorizontal: space.xs },
  key: { minHeight: TARGET, maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
  words: { flexShrink: 1 },
});
