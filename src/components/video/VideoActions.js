import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { TESTS } from "../../bodyTests/table";
import { formatSigned } from "../../measure/format";
import { isLevelled, NO_LEVEL } from "../../measure/level";
import { resultOf, testsIn } from "../../movement/results";
import { useApp } from "../../state/AppContext";
import useRecordActions from "../../state/library/useRecordActions";
import useExportCurves from "../../state/movement/useExportCurves";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { colors } from "../../theme";
import { asTurn } from "../../video/turn";
import { RecordDateModal } from "../library/DateModal";
import { AssignModal } from "../library/RecordActions";
import IconButton from "../ui/IconButton";
import { SPEEDS } from "./Transport";

const LEVELLED_BY = { sensor: "from the phone’s tilt", line: "from a marked line" };

/** Asks under which test the clip's range and repetitions go on its person's charts, and for a date if it has none. */
function useCharting(video, { track, source, chart }, askDate) {
  const { alert, choose, toast } = useDialogs();
  return async function chooseTest() {
    const current = track.result?.test;
    const options = testsIn(track).map((value) => {
      const { title, icon } = TESTS[value];
      return { value, title, icon, selected: value === current };
    });
    const remove = { value: null, title: "Take off the charts", icon: "close", color: colors.danger };
    const message = "Its range and repetitions are compared with other videos of the same test.";
    const test = await choose({
      title: "Which test is this?",
      message,
      options: current ? [...options, remove] : options,
    });
    if (test === undefined) return;
    const result = test && resultOf(track, test, source);
    if (result?.sides.length === 0) {
      await alert({
        title: "Nothing to chart",
        message: `No repetitions of this test were seen: ${TESTS[test].title}.`,
      });
    } else if (await chart(result)) {
      if (test && video.undated) askDate();
      else toast(test ? "Added to the charts" : "Taken off the charts");
    }
  };
}

/** The header's buttons. Beside a curve, Export takes Rotate's place, and Rotate goes into the menu. */
export default function VideoActions({ video, playback, movement, isShort, onLevel }) {
  const { clientId, storage } = useApp();
  const navigation = useNavigation();
  const { choose, run, toast } = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const { textOptions, remove } = useRecordActions();
  const exportCurves = useExportCurves(video, movement);
  const [assigning, setAssigning] = useState(false);
  const [dating, setDating] = useState(false);
  const askDate = () => setDating(true);
  const chooseTest = useCharting(video, movement, askDate);
  const { mode, track } = movement;

  const update = (failure, patch) => () => run({ failure }, () => storage.media.update(video.id, patch));
  const rotate = update("Could not rotate", { turnDeg: asTurn(video.turnDeg + 90) });

  function chooseTestOnceAssigned() {
    setAssigning(false);
    chooseTest();
  }

  async function chooseSpeed() {
    const { speed } = playback.store.getState();
    const options = SPEEDS.map(({ value, name }) => ({ value, title: name, icon: "play", selected: value === speed }));
    playback.setSpeed((await choose({ title: "Speed", options })) ?? speed);
  }

  const compareOption = {
    title: "Compare",
    subtitle: "With another video",
    icon: "git-compare",
    value: () => navigation.navigate("Compare", { left: { id: video.id, type: "video" } }),
  };

  const curveOptions = () => [
    !clientId && {
      title: !track.result ? "Add to charts" : video.undated ? "Charted once it has a date" : "On the charts",
      subtitle: track.result ? TESTS[track.result.test].title : "Its range and repetitions, under a test",
      icon: "trending-up",
      value: video.personId ? chooseTest : () => setAssigning(true),
    },
    compareOption,
    isShort && { title: "Speed", subtitle: "Play in slow motion", icon: "speedometer", value: chooseSpeed },
    !clientId && {
      title: "Analyze again",
      subtitle: "Another stretch or person",
      icon: "pulse",
      value: movement.setUp,
    },
    { title: "Hide movement", subtitle: "The whole video, without lines", icon: "eye-off", value: movement.hide },
    !clientId && { title: "Rotate", subtitle: "A quarter turn clockwise", icon: "refresh", value: rotate },
  ];

  function recordOptions() {
    const leave = (deleted) => deleted && navigation.goBack();
    const level = isLevelled(video) && `${formatSigned(video.levelDeg, decimals)}, ${LEVELLED_BY[video.levelSource]}`;
    return [
      { title: "Level", subtitle: level || "By two taps on a door frame", icon: "git-commit", value: onLevel },
      video.levelSource === "line" && {
        title: "Remove marked level",
        icon: "close",
        value: update("Could not change the level", NO_LEVEL),
      },
      video.undated && { title: "Set date", icon: "calendar", value: askDate },
      ...textOptions(video),
      { title: "Delete", icon: "trash", color: colors.danger, value: () => remove([video]).then(leave) },
    ];
  }

  async function openMenu() {
    const leading = mode === "shown" ? curveOptions() : mode === "off" && compareOption;
    const options = [leading, !clientId && recordOptions()].flat().filter(Boolean);
    (await choose({ title: video.label || "Video", options }))?.();
  }

  if (clientId && mode !== "shown") return null;
  return (
    <>
      {mode === "off" && <IconButton label="Rotate" icon="refresh" tone="dark" onPress={rotate} />}
      {mode === "shown" && <IconButton label="Export curve" icon="share-outline" tone="dark" onPress={exportCurves} />}
      <IconButton
        label="More"
        icon="ellipsis-horizontal"
        tone="dark"
        disabled={mode === "running"}
        onPress={openMenu}
      />
      {assigning && (
        <AssignModal records={[video]} onDone={chooseTestOnceAssigned} onClose={() => setAssigning(false)} />
      )}
      {dating && (
        <RecordDateModal
          records={[video]}
          onDone={() => track?.result && video.personId && toast("Added to the charts")}
          onClose={() => setDating(false)}
        />
      )}
    </>
  );
}
