// Each check takes the app with `capture(mode, facing)`, which opens the camera and gives the record that was taken, and
// `agree(question, complaint)`, which fails the check on a No.
import { Image } from "expo-image";
import { AppState, StyleSheet, View } from "react-native";
import { crossLines } from "../../src/capture/framing";
import GuideLines from "../../src/components/capture/GuideLines";
import TextField from "../../src/components/ui/TextField";
import { formatAngle, formatSigned } from "../../src/measure/format";
import { A4, previewWidthOf } from "../../src/reports/paper";
import reportHtml from "../../src/reports/reportHtml";
import { radius, scaled } from "../../src/theme";
import formatClock from "../../src/video/formatClock";
import openClip from "../../src/video/openClip";
import { expectThat, specimenUri } from "./probes";

const PICTURE_SIDE = scaled(240);
// With less, a wrong sign is hard to see.
const LEAST_TILT_DEG = 4;

/** A picture in a question, under the upright and level that its `levelDeg` claims. */
function Picture({ uri, width, height, levelDeg }) {
  const shrink = PICTURE_SIDE / Math.max(width, height);
  const size = { width: width * shrink, height: height * shrink };
  return (
    <View testID="picture" style={[styles.picture, size]}>
      <Image source={uri} cachePolicy="none" accessibilityLabel="What the camera took" style={size} />
      {levelDeg !== undefined && <GuideLines {...size} look="level" lines={crossLines(size, -levelDeg)} />}
    </View>
  );
}

const rollCheck = (cameraFacing, title, where) => ({
  title,
  icon: "camera",
  about: "The signs of roll and pitch, and the field of view",
  steps: `${where} Turn the phone about 10° clockwise, aim that camera a little downward, and take a photo.`,
  async run({ capture, agree }) {
    const photo = await capture("photo", cameraFacing);
    const { camera, deviceRollDeg, pitchDeg, levelDeg, fovDeg } = photo;
    expectThat(camera === cameraFacing, "The photo was taken with the other camera.");
    expectThat(levelDeg !== null, "The photo has no level. Hold the phone nearer to upright.");
    const [roll, pitch] = [deviceRollDeg, pitchDeg].map((degrees) => formatSigned(degrees, 0));
    expectThat(deviceRollDeg >= LEAST_TILT_DEG, `A clockwise turn read ${roll}, not about +10°.`);
    expectThat(pitchDeg < 0, `Aimed downward, the camera's pitch read ${pitch}.`);
    const question = { title: "Is the green line parallel to the door frame?", children: <Picture {...photo} /> };
    await agree(question, "The levelled photo is not upright.");
    return `Roll ${roll}, pitch ${pitch}, field of view ${fovDeg ? formatAngle(fovDeg, 0) : "unknown"}`;
  },
});

async function checkSidewaysVideo({ device, capture, agree }) {
  const { uri, turnDeg } = await capture("video", "back");
  const clip = await openClip(device, uri);
  const frame = await clip.grab(0, { turnDeg }).finally(clip.close);
  expectThat(frame.width > frame.height, `The video is shown in portrait, turned by ${turnDeg}°.`);
  const question = { title: "Is the picture upright?", children: <Picture {...frame} /> };
  await agree(question, `The video is not upright once turned by ${turnDeg}°.`);
  return `Upright, turned by ${turnDeg}°`;
}

async function checkLeaving({ capture }) {
  let left = false;
  const listener = AppState.addEventListener("change", (state) => (left ||= state === "background"));
  const video = await capture("video", "back").finally(() => listener.remove());
  expectThat(left, "The recording ended before the app was left.");
  return `Kept, ${formatClock(video.durationMs)} long`;
}

async function checkPreview({ device: { Preview }, agree }) {
  const html = reportHtml({ title: "Check", paper: A4, pages: ["A page of a report"] });
  const page = (
    <View style={styles.page}>
      <Preview label="Preview" html={html} width={previewWidthOf(A4)} />
    </View>
  );
  await agree({ title: "Is the page’s whole width shown, and does it zoom?", children: page }, "The preview is wrong.");
  return "The page fits and zooms";
}

async function checkClipboard({ device, agree }) {
  await device.clipboard.copy("3–112°");
  const question = {
    title: "Does it paste as “3–112°”?",
    children: <TextField label="Paste here" value="" onChangeText={() => {}} />,
  };
  await agree(question, "The text did not reach the clipboard.");
  return "The text reached the clipboard";
}

async function checkSharing({ device: { files, sharing }, agree }) {
  expectThat(await sharing.isAvailable(), "Sharing is not available.");
  await sharing.share(await files.writeTemporary("Stanceline check.csv", "check,result\r\nShare,1\r\n"), "text/csv");
  await agree(
    { icon: "share-outline", title: "Did the sheet offer “Stanceline check”?" },
    "The sheet did not offer the file.",
  );
  return "The sheet offered the file by its name";
}

async function checkPhotoLibrary({ device, agree }) {
  expectThat(await device.photoLibrary.add(await specimenUri(device, "figure.jpg")), "Permission was refused.");
  const question = { icon: "images", title: "Is the drawn figure in Photos?", message: "Look there, then come back." };
  await agree(question, "The picture did not reach Photos.");
  return "The picture reached Photos";
}

async function checkLock({ device: { lock }, agree }) {
  expectThat(await lock.hasPasscode(), "This phone reports no passcode.");
  expectThat(!(await lock.askOwner("Cancel this prompt")), "The prompt that was to be cancelled passed.");
  expectThat(await lock.askOwner("Pass this prompt"), "The owner was refused.");
  await lock.hideInSwitcher(true);
  const question = {
    icon: "albums",
    title: "Does the app switcher hide this screen?",
    message: "Look there, then come back.",
  };
  await agree(question, "The app switcher shows the screen.").finally(() => lock.hideInSwitcher(false));
  return "Refused, passed, and hidden in the app switcher";
}

export default [
  rollCheck("back", "Back camera", "Face a door frame."),
  rollCheck("front", "Front camera", "Stand with a door frame behind you."),
  {
    title: "Sideways video",
    icon: "phone-landscape",
    about: "A landscape recording comes out upright",
    steps: "Hold the phone in landscape, then record for two seconds.",
    run: checkSidewaysVideo,
  },
  {
    title: "Leaving a recording",
    icon: "home",
    about: "A recording outlives going to the home screen",
    steps: "Start a recording, go to the home screen for a few seconds, and come back.",
    run: checkLeaving,
  },
  {
    title: "Report preview",
    icon: "document-text",
    about: "The web view shows a page",
    steps: "A nearly empty page appears. Pinch it.",
    run: checkPreview,
  },
  {
    title: "Copy as text",
    icon: "copy",
    about: "Text reaches the clipboard",
    steps: "A few characters are copied. Paste them into the field that appears.",
    run: checkClipboard,
  },
  {
    title: "Share",
    icon: "share-outline",
    about: "A file reaches the share sheet",
    steps: "The share sheet opens with a small CSV file. Read its name, then close the sheet.",
    run: checkSharing,
  },
  {
    title: "Add to Photos",
    icon: "images",
    about: "A picture reaches the photo library",
    steps: "A picture of the drawn figure is added to Photos. The phone may ask to add photos, but never to read them.",
    run: checkPhotoLibrary,
  },
  {
    title: "App lock",
    icon: "lock-closed",
    about: "The phone’s own prompt, and the app switcher",
    steps: "The phone asks twice. Look away from the first prompt and cancel it. Pass the second.",
    run: checkLock,
  },
];

const styles = StyleSheet.create({
  page: { height: PICTURE_SIDE },
  picture: { alignSelf: "center", borderRadius: radius.tile, overflow: "hidden" },
});
