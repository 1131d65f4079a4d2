import { setTimeout as pause } from "node:timers/promises";
import { expect } from "@playwright/test";
import sharp from "sharp";
import { drawFigure } from "../../dev/figure";
import { SECOND_TAP_MS } from "../../src/utils/doubleTap";

/** How long to wait for the real models, which a busy machine loads slowly. */
export const DETECTING = { timeout: 120000 };

/** The drawn figure as a `file` to import, beside its true `points`. */
export async function figurePhoto(options) {
  const figure = drawFigure(options);
  const buffer = await sharp(Buffer.from(figure.svg)).jpeg({ quality: 92 }).toBuffer();
  return { ...figure, file: { name: "figure.jpg", mimeType: "image/jpeg", buffer } };
}

/** Fractions of the photo that make 90° whatever its shape. */
export const RIGHT_ANGLE = [
  { x: 0.25, y: 0.25 },
  { x: 0.25, y: 0.6 },
  { x: 0.7, y: 0.6 },
];

/** Real touches on a photo stage (the `pane`-th on the screen), and the Measure screen around it. */
export function measuring(app, pane = 0) {
  const { page } = app;
  const photo = page.getByTestId("photo").filter({ visible: true }).nth(pane);
  let session;

  /** The photo's rectangle on the page, once it has stopped moving. */
  async function box() {
    await (await photo.elementHandle()).waitForElementState("stable");
    return photo.boundingBox();
  }

  async function onPage({ x, y }) {
    const now = await box();
    return { x: now.x + x * now.width, y: now.y + y * now.height };
  }

  async function touch(type, fingers = []) {
    session ??= await page.context().newCDPSession(page);
    await session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  /**
   * Moves fingers along `fingersAt(0…1)`, in page points. `beforeLifting` runs while they are still down. With
   * `everyMs` they keep their pace whether or not the page keeps up, as real ones do.
   */
  async function stroke(fingersAt, { steps = 6, everyMs, beforeLifting } = {}) {
    await touch("touchStart", fingersAt(0));
    for (let step = 1; step <= steps; step += 1) {
      const handled = touch("touchMove", fingersAt(step / steps));
      await (everyMs && step < steps ? pause(everyMs) : handled);
    }
    await beforeLifting?.();
    await touch("touchEnd");
  }

  async function tapAt(...places) {
    // A tap as the photo opens is taken for the second half of the one that opened it.
    const shownFor = await photo.evaluate((element) => performance.now() - (element.firstSeen ??= performance.now()));
    await pause(Math.max(0, SECOND_TAP_MS - shownFor));
    for (const place of places) {
      const finger = await onPage(place);
      await stroke(() => [finger], { steps: 0 });
    }
  }

  async function importPhoto(file) {
    await app.importFile(file);
    await photo.waitFor();
  }

  async function save() {
    await page.getByRole("button", { name: /^Save (measurement|all)/ }).click();
    await page.getByText("unsaved").filter({ visible: true }).first().waitFor({ state: "hidden" });
  }

  return {
    photo,
    box,
    onPage,
    stroke,
    tapAt,
    save,
    /** The legend's values, such as "90.0°". */
    readings: page.getByTestId("reading").filter({ visible: true }),
    importPhoto,
    async openFigure(options) {
      const figure = await figurePhoto(options);
      await importPhoto(figure.file);
      return figure;
    },
    /** Opens the Library's first photo. */
    async reopen() {
      await page
        .getByRole("button", { name: /^Photo, / })
        .first()
        .click();
      await photo.waitFor();
    },
    /** Waits for the refined landmarks. */
    async detectPose() {
      await app.tap("Detect pose");
      await expect(page.getByTestId("landmarks")).toBeVisible(DETECTING);
      await expect(app.button("Detect pose")).toBeEnabled(DETECTING);
    },
    /** Where a point of the selected measurement ("Point 2, Left knee") is drawn, as fractions of the photo. */
    async placeOf(name) {
      const [now, point] = [await box(), await app.button(name).boundingBox()];
      return {
        x: (point.x + point.width / 2 - now.x) / now.width,
        y: (point.y + point.height / 2 - now.y) / now.height,
      };
    },
    async measureAngle(places = RIGHT_ANGLE) {
      await app.tap("Angle");
      await tapAt(...places);
      await save();
    },
    async drag(place, dx, dy, options) {
      const { x, y } = await onPage(place);
      await stroke((t) => [{ x: x + dx * t, y: y + dy * t }], options);
    },
    async pinch(place, factor, options) {
      const { x, y } = await onPage(place);
      const half = (t) => (60 / Math.max(1, factor)) * (1 + (factor - 1) * t);
      await stroke((t) => [-1, 1].map((side) => ({ x: x + side * half(t), y })), options);
    },
    async doubleTap(place) {
      const finger = await onPage(place);
      await touch("touchStart", [finger]);
      // Sent together, so that a busy machine cannot stretch the pause between the taps.
      await Promise.all([touch("touchEnd"), touch("touchStart", [finger]), touch("touchEnd")]);
    },
    /** Every stored measurement, newest photo first. */
    async stored() {
      const entries = await page.evaluate(() => window.stanceline.storage.measurements.withPhotos());
      return entries.map(({ measurement }) => measurement);
    },
  };
}
