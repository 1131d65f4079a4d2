import { setImmediate as nextTurn } from "node:timers/promises";
import { least } from "d3-array";
import { drawFigure } from "../dev/figure";
import { shownReadings } from "../src/measure/readings";
import { handlesOf, toOutput } from "../src/overlay/steps";
import { LANDMARKS } from "../src/pose/blazePose/landmarks";
import createDialogStore from "../src/state/createDialogStore";
import createMeasureStore from "../src/state/measure/createMeasureStore";
import { selected } from "../src/state/measure/selectors";
import stepOf from "../src/state/measure/step";

const box = { x: 0, y: 0, width: 900, height: 1200 };

/** The drawn figure's landmarks, moved sideways by `dx`. Its `spots` are the places of those and of bony points. */
export function figureAt(dx, options) {
  const { landmarks, points } = drawFigure(options);
  const moved = (point) => ({ ...point, x: point.x + dx });
  return {
    landmarks: landmarks.filter(({ landmark }) => LANDMARKS.includes(landmark)).map(moved),
    spots: (...names) => names.map((name) => moved(points[name])),
  };
}

/**
 * Measure's store on a stored photo, driven as the screen drives it. The detector sees `people`, the first of them
 * unless it is told where to look. It answers at once, or if `late`, when the test calls `first` and `finish`.
 */
export default async function openMeasure(
  { device, storage },
  photoId,
  { people = [], late, findSticker, ...opening } = {},
) {
  const read = async () => ({
    photo: await storage.media.get(photoId),
    measurements: await storage.measurements.forMedia(photoId),
  });
  const searches = [];
  const detectPose = (_, { near, onFirst, signal }) =>
    new Promise((resolve, fail) => {
      const person = near ? least(people, ({ landmarks }) => Math.abs(landmarks[23].x - near.x)) : people[0];
      const seen = () => [...(person?.landmarks ?? [])];
      const first = () => onFirst(seen().map((point) => ({ ...point, x: point.x + 0.004 })));
      const finish = (landmarks = seen()) => resolve(landmarks);
      searches.push({ first, finish, fail, signal });
      if (!late) finish();
    });

  const dialogs = createDialogStore();
  const clock = { now: 0 };
  const store = createMeasureStore(
    {
      device: { ...device, pose: { detectPose }, haptics: { light() {}, medium() {}, heavy() {}, success() {} } },
      storage,
      stores: { dialogs, settings: { getState: () => ({ decimals: 1, precisionExplained: true }) } },
      findSticker: findSticker ?? (async () => null),
      now: () => clock.now,
    },
    { ...(await read()), ...opening },
  );
  const state = store.getState;
  const { actions } = state();
  const close = actions.open();
  await nextTurn();

  const dialog = () => dialogs.getState().open.findLast(({ props }) => props.buttons)?.props;
  const onLatestSearch = (name) => async (value) => {
    searches.at(-1)?.[name](value);
    await nextTurn();
  };
  const all = () => state().draft.measurements;
  const named = (name, side = null) => all().find((one) => one.name === name && one.side === side);

  /** Presses a button, then those with these labels in the dialogs that it opens. */
  async function press(action, ...labels) {
    const result = actions[action]?.();
    await nextTurn();
    for (const label of labels) {
      const button = dialog()?.buttons.find((one) => one.label === label);
      if (!button) throw new Error(`No “${label}” in ${dialog()?.title ?? "any dialog"}`);
      dialog().onAnswer(button.value);
      await nextTurn();
    }
    actions.receive(await read());
    return dialog() || state().saving ? undefined : result;
  }

  /** Takes hold of a point of the selected measurement, and gives the function that drops it. */
  function hold(index) {
    const handle = handlesOf(selected(state()))[index];
    actions.grab(handle, box);
    return (place) => actions.drop({ ...handle, x: place.x, y: place.y }, box);
  }

  return {
    ...actions,
    ...{ store, state, read, searches, clock, close, dialogs, dialog, press, hold, all, named },
    settle: nextTurn,
    answer: (...labels) => press(null, ...labels),
    first: onLatestSearch("first"),
    finish: onLatestSearch("finish"),
    fail: onLatestSearch("fail"),
    tap: (...places) => places.forEach(({ x, y }) => actions.tap({ x, y, at: toOutput({ x, y }, box), box })),
    drag: (index, place) => hold(index)(place),
    current: () => selected(state()),
    step: () => stepOf(state()),
    stored: async () => (await read()).measurements,
    wordsOf: (measurement) => shownReadings(measurement, state().photo, 0)[0].text,
  };
}
