import { formatSigned } from "../../measure/format";
import { isLevelled, levelFromLine, levelFromRoll, NO_LEVEL, withBothEnds } from "../../measure/level";
import { colors } from "../../theme";
import { hasMarkedLine } from "./selectors";

const CORRECTED_BY = {
  sensor: (degrees) => `Tilts are corrected by ${degrees}, from the phone’s tilt at capture.`,
  line: (degrees) => `Tilts are corrected by ${degrees}, from a line marked on the photo.`,
};

/** While a usable line is being marked, the photo shows its level. Only Done stores it. */
export function withLevelPreview(photo, mode) {
  if (mode.type !== "level") return photo;
  return { ...photo, ...(hasMarkedLine({ mode, photo }) ? levelFromLine(mode.line, photo) : mode.stored) };
}

/** Setting, changing and removing the photo's level correction. */
export default function levelling({ get, set, show, storage, stores, dialogs }) {
  function enter(mode, level) {
    set({ photo: withLevelPreview({ ...get().photo, ...level }, mode) });
    show(get().draft, { mode });
  }

  const keep = ({ levelDeg, levelSource }) =>
    dialogs.run({ failure: "Could not change the level" }, async () => {
      await storage.media.update(get().photo.id, { levelDeg, levelSource });
      return true;
    });

  function startLine(type = "level") {
    const { mode, photo } = get();
    const stored = { levelDeg: photo.levelDeg, levelSource: photo.levelSource };
    enter({ type, from: mode.from ?? mode, line: [], stored });
  }

  const setLine = (line) => enter({ ...get().mode, line });

  async function finishLevel() {
    const { mode, photo } = get();
    if (!hasMarkedLine(get()) || !(await keep(photo))) return false;
    enter(mode.from, levelFromLine(mode.line, photo));
    return true;
  }

  async function chooseLevel() {
    const { photo, mode } = get();
    if (mode.line) return;
    const signed = ({ levelDeg }) => formatSigned(levelDeg, stores.settings.getState().decimals);
    const sensor = levelFromRoll(photo);
    const options = [
      { value: startLine, icon: "analytics", title: "Level by two taps", subtitle: "On a door frame or plumb line" },
      isLevelled(sensor) &&
        photo.levelSource !== "sensor" && {
          value: () => keep(sensor),
          icon: "phone-portrait",
          title: "Use the phone’s tilt",
          subtitle: `${signed(sensor)} at capture`,
        },
      isLevelled(photo) && {
        value: () => keep(NO_LEVEL),
        icon: "close",
        color: colors.danger,
        title: "Remove correction",
        subtitle: "Measure against the photo’s edges",
      },
    ].filter(Boolean);
    const message = CORRECTED_BY[photo.levelSource]?.(signed(photo)) ?? "Tilts are measured against the photo’s edges.";
    const chosen = options.length === 1 ? startLine : await dialogs.choose({ title: "True level", message, options });
    await chosen?.();
  }

  return {
    startLine,
    setLine,
    leave: () => enter(get().mode.from, get().mode.stored),
    actions: {
      chooseLevel,
      finishLevel,
      addLine: () => setLine(withBothEnds(get().mode.line)),
      removeLine: () => setLine([]),
    },
  };
}
