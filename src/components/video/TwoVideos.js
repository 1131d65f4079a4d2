import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { timeBetween } from "../../compare/timeBetween";
import { axisTitle } from "../../movement/namings";
import { cautionFor, momentsOf } from "../../movement/summary";
import { COLUMNS, overlayOf, peaksText, sharedNamings, tableOf } from "../../movement/twoClips";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import useCompareTitle from "../../state/compare/useCompareTitle";
import useTextScale from "../../state/useTextScale";
import useTwoVideos from "../../state/video/useTwoVideos";
import { TARGET } from "../../theme";
import { clamp } from "../../utils/clamp";
import { CurveScrubber } from "../movement/MovementControls";
import { FiguresCard, Remark } from "../movement/MovementFigures";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import IconButton from "../ui/IconButton";
import Slider, { KNOB, SliderTrack, TRACK_INSETS } from "../ui/Slider";
import StagePage from "../ui/StagePage";
import Transport, { TimeBar, useIsShort } from "./Transport";
import VideoPanes, { SLOTS } from "./VideoPanes";

const HEADINGS = ["Peak", "Range", "Time", "Reps"];
const FADE_STEP = 0.1;

function Differences({ pair: { clips, curves, moments, chooseAngle } }) {
  const decimals = useSettings((settings) => settings.decimals);
  const enlarged = useTextScale() > 1;
  const [{ naming }] = curves;
  const table = tableOf(curves, moments, decimals);
  // In large text a side takes the swatch's place, so it stands there only if it tells the rows apart.
  const shortTitle = ({ title }, index) => (!SLOTS[index] ? "Diff." : table[0].title === table[1].title ? "" : title);
  const rows = table.map((row, index) => ({
    ...row,
    title: enlarged ? shortTitle(row, index) : row.title,
    curve: curves[index],
    name: SLOTS[index] ? [SLOTS[index].video, row.title].filter(Boolean).join(", ") : row.title,
  }));
  return (
    <FiguresCard
      {...{ rows, headings: HEADINGS, names: COLUMNS, title: axisTitle(naming) }}
      chooser={{ track: clips[0].track, namings: sharedNamings(clips), chosen: naming, onChoose: chooseAngle }}
    />
  );
}

function Fade({ amount, onChange }) {
  return (
    <Slider
      aria-label="Fade to the right video"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(amount * 100)}
      insets={TRACK_INSETS}
      onSlide={onChange}
      onStep={(direction) => onChange(clamp(amount + direction * FADE_STEP, 0, 1))}
      style={styles.slider}
    >
      <SliderTrack share={amount} />
    </Slider>
  );
}

/** Until both are analyzed: what is missing, and the plain controls. */
function PlainControls({ slots }) {
  const navigation = useNavigation();
  const [{ playback }] = slots;
  if (slots.some(({ loading }) => loading)) return <Hint>Opening…</Hint>;
  if (!slots.every((slot) => slot.playback)) return <Hint tone="placing">Choose two videos to play together.</Hint>;
  const analyze = ({ id, clip }, index) =>
    !clip.track && (
      <Button
        key={index}
        size="stacked"
        icon="pulse"
        label={SLOTS[index].analyze}
        onPress={() => navigation.push("VideoViewer", { mediaId: id })}
      />
    );
  return (
    <>
      <Hint>Analyze both to line them up at a repetition.</Hint>
      <TimeBar playback={playback} />
      <Transport playback={playback} />
      <ActionRow>{slots.map(analyze)}</ActionRow>
    </>
  );
}

function CurveControls({ pair: { slots, clips, curves, moments, together, chooseRepetition }, fade, onFade }) {
  const { choose } = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const isShort = useIsShort();
  const [[{ playback }], [{ track }]] = [slots, clips];
  const slider = fade !== null && <Fade amount={fade} onChange={onFade} />;

  function lineUpButton(curve, slot) {
    const current = curve.repetitions.indexOf(moments[slot]);
    async function ask() {
      const options = momentsOf(curve, decimals)
        .slice(0, curve.repetitions.length)
        .map(({ name, lines, details }, value) => ({
          value,
          title: name,
          subtitle: [...lines, ...details].join(", "),
          icon: "pulse",
          selected: value === current,
        }));
      const index = await choose({ title: SLOTS[slot].lineUp, options });
      if (index === undefined) return;
      chooseRepetition(slot, index);
      playback.goTo((slot === 0 ? curve.repetitions[index] : moments[0])?.frame ?? 0);
    }
    const label = current < 0 ? "Extreme" : `Rep ${current + 1}`;
    const props = { label, "aria-label": `${SLOTS[slot].lineUp}: ${label}`, disabled: curve.repetitions.length === 0 };
    return <Button size="stacked" icon="locate" tone="neutral" onPress={ask} {...props} />;
  }

  return (
    <>
      <CurveScrubber playback={playback} track={track} curves={together} />
      <Transport playback={playback}>{isShort && slider}</Transport>
      {!isShort && slider}
      <ActionRow>
        {lineUpButton(curves[0], 0)}
        <Button
          size="stacked"
          label={slider ? "Side by side" : "Overlay"}
          icon={slider ? "book-outline" : "layers-outline"}
          onPress={() => onFade(slider ? null : 0.5)}
        />
        {lineUpButton(curves[1], 1)}
      </ActionRow>
    </>
  );
}

/** Compare with a video in its slots, `left` and `right`, each `{ id }` or absent. */
export default function TwoVideos({ left, right }) {
  const navigation = useNavigation();
  const pair = useTwoVideos(left?.id, right?.id);
  const decimals = useSettings((settings) => settings.decimals);
  const [fade, setFade] = useState(null);
  const { slots, clips, curves, moments } = pair;
  const videos = slots.map(({ video }) => video);
  const owners = [...new Set(videos.filter(Boolean).map(({ personId }) => personId))];
  const ownerId = owners.length === 1 && owners[0];
  const title = useCompareTitle(ownerId);
  const overlay = clips && fade !== null ? { ...overlayOf(clips, moments), fade } : null;
  const caution = [...new Set(curves?.map(cautionFor))].filter(Boolean).join("\n");
  const remarks = [curves && peaksText(curves, moments, decimals), overlay?.mirrored && "The right video is mirrored."];

  function pick(slot) {
    const other = videos[1 - slot];
    navigation.navigate("ComparePicker", {
      side: SLOTS[slot].side,
      personId: other?.personId ?? undefined,
      beside: "video",
    });
  }

  const stage = (
    <View style={styles.fill}>
      {curves && <Differences pair={pair} />}
      <VideoPanes {...{ slots, curves, overlay }} named={owners.length > 1} onPick={pick} />
      <Remark caution={caution}>{remarks.filter(Boolean).join("\n")}</Remark>
    </View>
  );

  return (
    <StagePage
      title={title}
      subtitle={videos.every(Boolean) && timeBetween(...videos)}
      actions={
        <IconButton
          tone="dark"
          label="Swap"
          icon="swap-horizontal"
          disabled={left?.id === right?.id}
          onPress={() => navigation.setParams({ left: right, right: left })}
        />
      }
    >
      <StageLayout stage={stage} sideWidth={400}>
        {curves ? <CurveControls pair={pair} fade={fade} onFade={setFade} /> : <PlainControls slots={slots} />}
      </StageLayout>
    </StagePage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slider: { minHeight: TARGET, justifyContent: "center", paddingHorizontal: KNOB / 2 },
});
