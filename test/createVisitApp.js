import { drawFigure } from "../dev/figure";
import { oppositeOf } from "../src/body/landmarks";
import { visitChanges } from "../src/change/history";
import { VIEWS } from "../src/measure/named/views";
import { PIPELINE } from "../src/pose/detect";
import createDialogStore from "../src/state/createDialogStore";
import createAnalysisStore from "../src/state/visits/createAnalysisStore";
import createVisitStore from "../src/state/visits/createVisitStore";
import { readReview } from "../src/state/visits/readVisit";
import { ROUND } from "../src/visits/places";
import createTestStorage, { createTestDevice, plainJpeg } from "./createTestStorage";
import freezeDevice from "./faults/freezeDevice";

const SIZE = { width: 1200, height: 1600 };
const REAL_TIMERS = [
  ...["setTimeout", "clearTimeout", "setInterval", "clearInterval", "setImmediate", "clearImmediate"],
  ...["nextTick", "queueMicrotask", "performance", "hrtime"],
];

/** Ten in the morning, some days into March 2026. */
export const onDay = (day) => new Date(2026, 2, day, 10).toISOString();

export const setDay = (day) => jest.useFakeTimers({ now: Date.parse(onDay(day)), doNotFake: REAL_TIMERS });

/**
 * What a detector gives for a scene: `drawFigure`'s options, with `unsure` landmarks, a front and back `mistaken` for
 * each other, or a `failure`.
 */
export function landmarksIn({ unsure = [], mistaken, failure, ...scene }) {
  if (failure) throw new Error(failure);
  const swapped = mistaken && VIEWS[scene.view].plane === "frontal";
  const isInPhoto = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
  return drawFigure({ ...scene, room: false })
    .landmarks.filter(isInPhoto)
    .map((point) => ({
      ...point,
      landmark: swapped ? oppositeOf(point.landmark) : point.landmark,
      confidence: unsure.includes(point.landmark) ? 0.2 : 0.95,
      pipeline: PIPELINE,
    }));
}

/**
 * The real storage and stores of visits, on photos whose scene is known. A scene is a view, null for an empty room, or
 * what `landmarksIn` takes. Questions are noted in `asked`, and answered with the labels in `answers` or by `reply`.
 */
export default async function createVisitApp({ device = createTestDevice(), scenes = new Map() } = {}) {
  const picture = await plainJpeg({ width: 6, height: 8 });
  const pictureUri = () => device.files.writeTemporary("photo.jpg", picture);
  device.resizer.toJpeg = async () => ({ uri: await pictureUri(), ...SIZE });
  device.pose = { detectPose: async (uri) => landmarksIn(scenes.get(uri.match(/([\w-]+)\.photo/)[1])) };
  const { storage } = await createTestStorage(device);
  const stores = { dialogs: createDialogStore(), analysis: createAnalysisStore({ device, storage }) };

  const app = {
    ...{ device, storage, stores, scenes },
    asked: [],
    answers: [],
    reply: (labels) => (labels.includes(app.answers[0]) ? app.answers.shift() : undefined),

    async addPhoto(scene, fields) {
      jest.setSystemTime(Date.now() + 10000);
      const photo = await storage.media.addPhoto({ uri: await pictureUri() }, fields);
      scenes.set(photo.id, typeof scene === "string" ? { view: scene } : (scene ?? { person: false }));
      return photo;
    },

    shoot: (scene, fields) => app.addPhoto(scene, { ...fields, camera: "back" }),

    /** The camera of a visit, or null if a question was backed out of. */
    async open(params) {
      const session = createVisitStore({ storage, stores });
      const { open, fill, skip, answer } = session.getState();
      if (!(await open(params))) return null;
      await app.idle();
      return {
        ...{ session, skip, answer },
        state: session.getState,
        id: () => session.getState().visit.id,
        async take(...shown) {
          for (const scene of shown) await (await fill((fields) => app.shoot(scene, fields), "camera"))?.finding;
        },
        import: async (scene, dated) =>
          (await fill((fields) => app.addPhoto(scene, { ...fields, ...dated }), "import"))?.finding,
      };
    },

    /** A finished visit of standing posture in which the person shows these scenes in turn. Gives its id. */
    async visit(personId, ...shown) {
      const camera = await app.open({ personId, plan: ROUND });
      await camera.take(...shown);
      while (camera.state().place) await camera.skip();
      return camera.id();
    },

    async idle() {
      do await new Promise(setImmediate);
      while (Object.keys(stores.analysis.getState().pending).length > 0);
    },

    /** What `readReview` gives, with its `values`, each place by name, and their `states` in words. */
    async review(visitId, decimals = 1) {
      const review = await readReview(storage, visitId, await stores.analysis.getState().readAhead.take(visitId));
      const stateOf = ({ progress, problems, measurements }) =>
        problems[0]?.code ?? (measurements.length > 0 ? "measured" : progress);
      const values = visitChanges(review.measured, visitId, decimals, review.typed);
      return {
        ...review,
        ...Object.fromEntries(review.places.map((one) => [one.place, one])),
        states: review.places.map(stateOf).join(" "),
        values,
        named: (name) => values.find(({ value }) => value.name === name),
      };
    },

    /** Cuts the power, and gives the app as it starts again. */
    restart: () => createVisitApp({ device: freezeDevice(device)(), scenes }),
  };

  const answered = new Set();
  stores.dialogs.subscribe(({ open }) => {
    for (const { id, kind, props } of open) {
      if (kind !== "question" || answered.has(id)) continue;
      answered.add(id);
      app.asked.push(props.buttons.length > 1 ? props.title : `${props.title}: ${props.message}`);
      const label = app.reply(props.buttons.map((button) => button.label));
      queueMicrotask(() => props.onAnswer(props.buttons.find((button) => button.label === label)?.value));
    }
  });
  return app;
}
