import { capturing } from "./support/capturing";
import { expect, test } from "./support/fixtures";
import { measuring } from "./support/measuring";
import { storedFiles } from "./support/stored";

const AUTOMATIC = [
  "Files",
  "Database",
  "Upright resizing",
  "Pose model",
  "Video frames",
  "Flattened image",
  "PDF pages",
  "Backup protection",
];

/** Opens the check, with Chromium's own printer in place of the stand-in, which can make no PDF. */
async function openCheck(app) {
  const { page } = app;
  await page.exposeFunction("printPdf", async (html, { width, height }) => {
    const printer = await page.context().newPage();
    await printer.setContent(html);
    const pdf = await printer.pdf({ width: `${width / 72}in`, height: `${height / 72}in` });
    await printer.close();
    return pdf.toString("base64");
  });
  await app.open("/?check");
  await page.evaluate(() => {
    const { print, files } = window.stanceline.device;
    print.toFile = async (html, paper) =>
      files.writeTemporary(
        "report.pdf",
        Uint8Array.from(atob(await window.printPdf(html, paper)), (one) => one.charCodeAt(0)),
      );
  });
}

async function runChecks(app) {
  await app.tap("Run checks");
  await expect(app.button("Run again")).toBeVisible({ timeout: 150000 });
}

test("the phone check passes, guides the checks by hand, and leaves the records alone", async ({ app, page }) => {
  test.slow();
  const { guide, stored, sendApp } = capturing(app);
  await app.tap("Capture");
  await app.tap("Take photo");
  await measuring(app).photo.waitFor();
  const files = await storedFiles(app);

  await openCheck(app);
  await runChecks(app);
  for (const title of AUTOMATIC)
    await expect.soft(page.getByTestId(title)).toContainText(/Pass[\d.]+ m?s$/, { timeout: 1000 });

  async function byHand(title, held, act, outcome) {
    await app.simulate(held);
    await app.tap(title);
    await app.tap("Start");
    await act();
    await expect(page.getByTestId(title)).toContainText(outcome);
  }
  const shoot = (answer) => async () => {
    await expect(guide).toContainText("10.0°");
    await app.tap("Take photo");
    if (answer) await app.tap(answer);
  };
  const film = (end) => async () => {
    await app.tap("Record video");
    await page.waitForTimeout(1000);
    await end();
  };
  const stopAndAgree = () => app.tap("Stop recording").then(() => app.tap("Yes"));
  const leaveAndReturn = () => sendApp("hidden").then(() => sendApp("visible"));

  await byHand("Back camera", { rollDeg: -10, pitchDeg: 6 }, shoot(), /read -10°.*Fail/);
  await byHand("Back camera", { rollDeg: 10 }, shoot("No"), "Fail");
  await byHand("Back camera", {}, shoot("Yes"), "Roll +10°, pitch -6°, field of view 67°");
  await byHand("Front camera", { pitchDeg: -6 }, shoot("Yes"), "Roll +10°, pitch -6°");
  await byHand("Sideways video", { rollDeg: -90, pitchDeg: 0 }, film(stopAndAgree), "turned by 270°");
  await byHand("Leaving a recording", { rollDeg: 0 }, film(leaveAndReturn), "Pass");
  for (const title of ["Report preview", "Copy as text"]) await byHand(title, {}, () => app.tap("Yes"), "Pass");
  await byHand("Share", {}, () => app.tap("Yes"), "Pass");
  await byHand("Add to Photos", {}, () => app.tap("Yes"), "Pass");
  const failThenPass = async () => {
    for (const answer of ["Fail", "Pass as the owner", "Yes"]) await app.tap(answer);
  };
  await byHand("App lock", {}, failThenPass, "hidden in the app switcher");
  await expect(app.text("17 of 17 passed")).toBeVisible();

  await app.open();
  expect([(await stored()).length, await stored("video"), await storedFiles(app)]).toEqual([1, [], files]);
});

test("each automatic check fails on a service with a fault that phones have", async ({ app, page }) => {
  await openCheck(app);
  await page.evaluate(() => {
    const { files, database, resizer, pose, frames, flatten, print, cipher } = window.stanceline.device;
    function spoil(service, name, spoiled) {
      const real = service[name];
      service[name] = (...args) => spoiled(real, ...args);
      return service;
    }
    spoil(files, "copy", async () => {});
    const withoutForeignKeys = (exec, script) => exec(script.replace("foreign_keys = ON", "foreign_keys = OFF"));
    spoil(database, "named", (named, name) =>
      spoil(named(name), "open", async (open) => spoil(await open(), "exec", withoutForeignKeys)),
    );
    spoil(resizer, "toJpeg", async (toJpeg, uri, options) => {
      const bytes = await files.read(uri);
      // An EXIF segment becomes a comment, so its orientation is ignored.
      if (bytes[3] === 0xe1) bytes[3] = 0xfe;
      return toJpeg(await files.writeTemporary("plain.jpg", bytes), options);
    });
    spoil(pose, "detectPose", () => Promise.reject(new Error("Failed to load the model")));
    spoil(frames, "open", async (open, uri) => spoil(await open(uri), "grab", (grab, _, options) => grab(0, options)));
    spoil(flatten, "capture", (capture, view) => {
      view.querySelector("[data-testid=cover]").style.opacity = 0.8;
      return capture(view);
    });
    spoil(print, "toFile", (toFile, html, paper) => toFile(`${html}<p style="break-before: page">&nbsp;</p>`, paper));
    spoil(cipher, "unseal", (unseal, key, nonce, sealed) => unseal(key, nonce, sealed) ?? sealed[0]);
  });
  await runChecks(app);

  const complaints = [
    "The folder: expected",
    "Left by a deleted photo",
    "Orientation 2",
    "Failed to load the model",
    "expected 1, got 0",
    "The face cover is",
    "expected 3, got 4",
    "A changed file was accepted",
  ];
  for (const [index, title] of AUTOMATIC.entries())
    await expect.soft(page.getByTestId(title)).toContainText(complaints[index], { timeout: 1000 });
  await expect(app.text("0 of 17 passed, 8 failed")).toBeVisible();
});
