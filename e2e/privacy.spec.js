import { infiniteStream, nat, noBias, sample } from "fast-check";
import fs from "node:fs";
import sharp from "sharp";
import { THREE_SQUATS } from "../dev/video/exercise";
import addPerson from "./support/addPerson";
import { capturing } from "./support/capturing";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";
import { RIGHT_ANGLE } from "./support/measuring";
import { storedFiles } from "./support/stored";
import { settled } from "./support/tour";

const [PASS, FAIL] = ["Pass as the owner", "Fail"];

async function taps(app, ...names) {
  for (const name of names) await app.tap(name);
}

test("an imported video is stored without its location, and plays", async ({ app, page }) => {
  needsSharedData();
  const place = Buffer.from("\0\0\0\x22udta\0\0\0\x1a©xyz+48.8584+002.2945/", "latin1");
  const buffer = Buffer.concat([fs.readFileSync(sharedData("video/counter-rotated.mp4")), place]);
  await app.importFile({ name: "clip.mp4", mimeType: "video/mp4", buffer });
  await expect(page.getByRole("img", { name: "Frame 1", exact: true }).last()).toBeVisible();

  const { stored, bytesOf } = capturing(app);
  const kept = Buffer.from(await bytesOf((await stored("video"))[0]));
  expect([kept.length, kept.includes("48.8584")]).toEqual([buffer.length, false]);
});

test("the lock is offered with the second person, covers the app, and keeps what was being typed", async ({
  app,
  page,
}) => {
  const { sendApp } = capturing(app);
  const nameField = page.getByRole("textbox", { name: "Name" });
  async function add(name) {
    await app.tap("Add person");
    await nameField.fill(name);
    await app.tap("Add");
  }
  await app.tap("People");
  await add("Ana");
  await app.tap("Back");
  await add("Ben");
  await taps(app, "Turn on the lock", PASS, "Back", "Add person");
  await nameField.fill("Half a na");

  await sendApp("hidden");
  await expect(app.text("Stanceline is locked")).toBeVisible();
  expect(await page.evaluate(() => window.stanceline.simulation.getState().hiddenInSwitcher)).toBe(true);
  await sendApp("visible");
  await app.tap(FAIL);
  await expect(page.locator("#root").getByRole("button")).toHaveAccessibleName("Unlock");
  await taps(app, "Unlock", PASS);
  await expect(nameField).toHaveValue("Half a na");

  await taps(app, "Cancel", "Back");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Import")]);
  await sendApp("hidden");
  await expect(page.getByTestId("lock cover")).toBeVisible();
  await sendApp("visible");
  await chooser.setFiles({ name: "a.jpg", mimeType: "image/jpeg", buffer: await plainPicture("teal") });
  await expect(page.getByTestId("photo")).toBeVisible();
  await expect(page.getByTestId("lock cover")).toBeHidden();

  await page.evaluate(() => window.stanceline.storage.close().then(window.stanceline.device.database.discard));
  await app.reload();
  await app.tap(FAIL);
  await expect(app.button("Save my files")).toBeHidden();
  await app.simulate({ noPasscode: true });
  await app.tap("Unlock");
  await expect(app.button("Save my files")).toBeVisible();
});

const plainPicture = (background) =>
  sharp({ create: { width: 450, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();

// All that belongs to anyone else has this word in it, or this colour. A short word would turn up in a frame's base64.
const [SECRET, SECRET_COLOR] = ["Zqxvwkj", [255, 0, 255]];

async function addOthers(page) {
  const uri = `data:image/jpeg;base64,${(await plainPicture(`rgb(${SECRET_COLOR})`)).toString("base64")}`;
  await page.evaluate(
    async ({ uri, points, word }) => {
      const { people, visits, media, measurements, images } = window.stanceline.storage;
      const texts = { label: `${word} label`, note: `${word} note` };
      for (const name of [`Ana ${word}`, null]) {
        const personId = name && (await people.add({ name, ...texts })).id;
        const visit = await visits.add({ personId, ...texts });
        for (const place of [{}, { visitId: visit.id, view: "front" }]) {
          const photo = await media.addPhoto({ uri }, { personId, ...texts, ...place });
          const [measurement] = await measurements.save([{ mediaId: photo.id, kind: "angle", points }]);
          await images.add({ renderUri: uri, photo, measurement });
        }
      }
    },
    { uri, points: RIGHT_ANGLE, word: SECRET },
  );
}

/** Gives everyone a video that is labelled with their name, and a goniometer reading in a visit. */
const addVideosAndReadings = (page) =>
  page.evaluate(
    async (exercise) => {
      const { storage, videoTools } = window.stanceline;
      for (const { id: personId, name } of await storage.people.list()) {
        const video = await videoTools.addSampleVideo(window.stanceline, exercise);
        await storage.media.update(video.id, { personId, label: name });
        const [visit] = await storage.visits.list({ personId });
        await storage.typed.save({ visitId: visit.id, test: "knee_flexion", testSide: "right", degrees: 112 });
      }
    },
    { ...THREE_SQUATS, seconds: 1, frameRate: 4 },
  );

/** Notes the word wherever it enters the page, also hidden, unspoken or for one frame. */
function watchFor(word) {
  const look = () => (window.sawSecret ||= document.getElementById("root")?.innerHTML.includes(word));
  window.sawSecret = false;
  look();
  new MutationObserver(look).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["aria-label"],
  });
}

async function secretsShown(page) {
  const { data, info } = await sharp(await page.screenshot({ type: "jpeg" }))
    .resize(100)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isSecret = (at) => SECRET_COLOR.every((level, channel) => Math.abs(data[at + channel] - level) < 40);
  const picture = data.some((_, at) => at % info.channels === 0 && isSecret(at));
  return { picture, word: Boolean(await page.evaluate(() => window.sawSecret)) };
}

/** Presses one of the controls that have been pressed least, and gives its name. */
function pressAny({ draw, pressed }) {
  const roles = ["button", "tab", "radio", "switch", "checkbox", "link"].map((role) => `#root [role=${role}]`);
  const nameOf = (control) => control.ariaLabel ?? control.textContent;
  const controls = [...document.querySelectorAll(roles.join())].filter(
    (control) => control.checkVisibility() && !control.closest("[inert], [aria-hidden=true], [aria-disabled=true]"),
  );
  // Ways out never wear off, or the tour would stay on one screen.
  const wear = (control) => (["Back", "Discard"].includes(nameOf(control)) ? 0 : (pressed[nameOf(control)] ?? 0));
  const least = Math.min(...controls.map(wear));
  const fresh = controls.filter((control) => wear(control) === least);
  const control = fresh[draw % fresh.length];
  control?.click();
  return control && nameOf(control);
}

// Where the tour sets out from after each restart. Left to itself, it spends its time among Measure's many controls.
const LEGS = [
  ["Progress"],
  ["Progress", "Visits", /^Visit of/],
  ["Progress", "Progress report"],
  ["Progress", "Then and now"],
  ["Videos", /^Video, /],
  ["Compare", "Choose left photo", "Videos", /^Video, /, "Choose right video"],
  ["Compare", "Choose left photo"],
  [],
];
const LEG_STEPS = 15;

const everything = async (app) => [
  await storedFiles(app),
  await app.page.evaluate(async () => {
    const { outgoing } = window.stanceline.storage;
    const ids = (await outgoing.outline({ videos: true })).map(({ id }) => id);
    return outgoing.collect(ids, { withSettings: true });
  }),
];

test("shown to a client, a random tour meets nobody else and changes nothing, also after restarts", async ({
  app,
  page,
}) => {
  const steps = Number(process.env.STEPS ?? LEGS.length * LEG_STEPS);
  test.setTimeout(steps * 5000);
  const views = ["front", "right"];
  const personId = await addPerson(page, {
    name: "Ana Client",
    visits: [
      { date: "2026-09-22", views, pose: { forwardHead: 34, shoulderLevel: 6 } },
      { date: "2026-11-24", views, pose: { forwardHead: 4, shoulderLevel: 1 } },
    ],
  });
  await page.evaluate(async (personId) => {
    const { measurements, images } = window.stanceline.storage;
    const [{ photo, measurement }] = await measurements.withPhotos({ personId });
    await images.add({ renderUri: photo.uri, photo, measurement });
  }, personId);
  await addOthers(page);
  await addVideosAndReadings(page);
  await page.evaluate(watchFor, SECRET);
  await expect.poll(() => secretsShown(page)).toEqual({ picture: true, word: true });

  await taps(app, "People", "Ana Client", "More", "Show to client");
  await expect(app.text("Only your records")).toBeVisible();
  const before = await everything(app);
  await page.evaluate(watchFor, SECRET);
  await page.addInitScript(watchFor, SECRET);
  const waysOut = [];
  for (const event of ["filechooser", "download"]) page.on(event, () => waysOut.push(event));

  const [draws] = sample(infiniteStream(noBias(nat())), { seed: Number(process.env.SEED ?? 20270107), numRuns: 1 });
  const pressed = {};
  for (let step = 0; step < steps; step++) {
    const leg = step % LEG_STEPS === 0 && LEGS[(step / LEG_STEPS) % LEGS.length];
    if (leg && step > 0) await app.reload();
    await app.simulate({ detector: "fixed" });
    await page.evaluate(() => void (window.stanceline.device.lock.askOwner = async () => false));
    for (const name of leg || []) await app.button(name).first().click();
    await settled(page);
    expect(await secretsShown(page), `after ${step} presses`).toEqual({ picture: false, word: false });
    const name = await page.evaluate(pressAny, { draw: draws.next().value, pressed });
    pressed[name] = (pressed[name] ?? 0) + 1;
  }
  test.info().annotations.push({ type: "pressed", description: Object.keys(pressed).join(" | ") });
  expect(Object.keys(pressed).length).toBeGreaterThan(40);
  expect(pressed["Back to Library"], "a screen crashed").toBeUndefined();
  expect(waysOut).toEqual([]);
  expect(await everything(app)).toEqual(before);

  await app.reload();
  await taps(app, "Unlock", FAIL, "Unlock", PASS, "Back");
  await expect.poll(() => secretsShown(page)).toEqual({ picture: true, word: true });
});
