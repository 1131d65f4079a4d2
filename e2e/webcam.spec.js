import chromium from "../dev/chromium";
import { capturing } from "./support/capturing";
import { expect, test } from "./support/fixtures";
import { measuring } from "./support/measuring";

test.use({ launchOptions: { ...chromium, args: ["--use-fake-device-for-media-stream"] }, permissions: ["camera"] });

test("through the real expo-camera, a photo and a video have the preview's shape", async ({ app, page }) => {
  const { stored } = capturing(app);
  await app.simulate({ cameraSource: "webcam" });
  await app.tap("Capture");
  await app.tap("Take photo");
  await measuring(app).photo.waitFor();
  await app.tap("Back");

  await app.tap("Capture");
  await app.tap("Video");
  await app.tap("Record video");
  await expect(page.getByRole("timer")).toHaveText(/0:(?!00)\d\d/);
  await app.tap("Stop recording");
  await app.button("Use this frame").waitFor();

  const shapes = [...(await stored()), ...(await stored("video"))].map(({ width, height }) => width / height);
  expect(shapes).toEqual([expect.closeTo(3 / 4), expect.closeTo(9 / 16)]);
});
