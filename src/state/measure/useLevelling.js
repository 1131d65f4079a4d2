import { useRef } from "react";
import { formatSigned } from "../../measure/format";
import { isLevelled, levelFromLine, levelFromRoll, levelLineProblem, NO_LEVEL } from "../../measure/level";
import { colors } from "../../theme";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useSettings from "../useSettings";
import { useMeasureStore } from "./MeasureContext";

const SOURCES = { sensor: "the phone’s tilt at capture", line: "a line marked on the photo" };

/** Sets, changes and removes the photo's level correction. */
export default function useLevelling() {
  const { storage } = useApp();
  const dialogs = useDialogs();
  const store = useMeasureStore();
  const decimals = useSettings((settings) => settings.decimals);
  const before = useRef(NO_LEVEL);

  const keep = (level) =>
    dialogs.run({ failure: "Could not change the level" }, () =>
      storage.media.update(store.getState().photo.id, level),
    );

  function start() {
    const { levelDeg, levelSource } = store.getState().photo;
    before.current = { levelDeg, levelSource };
    store.getState().actions.setMode("level");
  }

  /** A usable line takes effect at once; without one, the photo has the level that it had before. */
  function setLine(levelLine) {
    const { photo, levelLine: previous } = store.getState();
    const usable = (line) => line.length === 2 && !levelLineProblem(line, photo);
    store.setState({ levelLine });
    if (usable(levelLine)) keep(levelFromLine(levelLine, photo));
    else if (usable(previous)) keep(before.current);
  }

  function cancel() {
    setLine([]);
    store.getState().actions.setMode("measure");
  }

  async function open() {
    store.getState().actions.setMode("measure");
    const { photo } = store.getState();
    const sensor = levelFromRoll(photo);
    const options = [
      { value: start, icon: "analytics", title: "Level by two taps", subtitle: "On a door frame or plumb line" },
      isLevelled(sensor) &&
        photo.levelSource !== "sensor" && {
          value: () => keep(sensor),
          icon: "phone-portrait",
          title: "Use the phone’s tilt",
          subtitle: `${formatSigned(sensor.levelDeg, decimals)} at capture`,
        },
      isLevelled(photo) && {
        value: () => keep(NO_LEVEL),
        icon: "close",
        color: colors.danger,
        title: "Remove correction",
        subtitle: "Measure against the photo’s edges",
      },
    ].filter(Boolean);
    const message = isLevelled(photo)
      ? `Tilts are corrected by ${formatSigned(photo.levelDeg, decimals)}, from ${SOURCES[photo.levelSource]}.`
      : "Tilts are measured against the photo’s edges.";
    const chosen = options.length === 1 ? start : await dialogs.choose({ title: "True level", message, options });
    chosen?.();
  }

  return { open, setLine, cancel };
}
