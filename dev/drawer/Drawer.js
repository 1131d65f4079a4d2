import { useStore } from "zustand";
import addSampleKnee from "../samples/addSampleKnee";
import addSamplePerson from "../samples/addSamplePerson";
import addSamplePhotos from "../samples/addSamplePhotos";
import { simulation } from "../simulation";
import { addSampleVideo } from "../video/tools";
import { Action, Choice, Degrees, Section, Toggle } from "./controls";
import PhotoLibrary from "./PhotoLibrary";
import PrintView from "./PrintView";

const setOpen = (drawerOpen) => simulation.setState({ drawerOpen });

async function loseDatabase({ device, storage }) {
  await storage?.close();
  await device.database.discard();
  window.location.reload();
}

export default function Drawer({ app }) {
  const open = useStore(simulation, (state) => state.drawerOpen);
  return (
    <>
      <button className="handle" aria-expanded={open} onClick={() => setOpen(!open)}>
        Dev drawer
      </button>
      {open && (
        <div className="sheet">
          <button onClick={() => setOpen(false)}>Close drawer</button>
          <Section title="Samples">
            <Action label="Add sample photos" run={() => addSamplePhotos(app)} />
            <Action label="Add a sample person" run={() => addSamplePerson(app)} />
            <Action label="Add a sample knee" run={() => addSampleKnee(app)} />
            <Action label="Add a squat video" run={() => addSampleVideo(app)} />
          </Section>
          <Section title="Screen">
            <Choice name="textSize" label="Text size" options={["100%", "130%", "160%", "200%"]} />
            <Toggle name="notch" label="Notch and home bar" />
            <Toggle name="keyboard" label="Keyboard while typing" />
          </Section>
          <Section title="Phone tilt">
            <Degrees name="rollDeg" label="Roll" limit={90} />
            <Degrees name="pitchDeg" label="Pitch" limit={90} />
          </Section>
          <Section title="Camera">
            <Choice name="cameraSource" label="Source" options={["figure", "webcam"]} />
            <Choice name="lens" label="Lens" options={["23 mm", "26 mm", "52 mm", "unknown"]} />
            <Choice name="figureView" label="Figure" options={["front", "right", "back", "left", "nobody"]} />
          </Section>
          <Section title="Pose detection">
            <Choice name="detector" label="Detector" options={["real", "fixed", "empty", "slow", "failing"]} />
          </Section>
          <Section title="Permissions and failures">
            <Choice name="cameraPermission" label="Camera permission" options={["granted", "denied"]} />
            <Toggle name="photoAccessDenied" label="Photo access denied" />
            <Toggle name="storageFull" label="Storage full" />
            <Action label="Lose the database" run={() => loseDatabase(app)} />
            <Choice name="addPhotosPermission" label="Adding to Photos" options={["granted", "denied"]} />
            <Toggle name="sharingUnavailable" label="Sharing unavailable" />
            <Toggle name="noPasscode" label="Phone has no passcode" />
          </Section>
          <Section title="Phone check">
            <Action label="Open the phone check" run={() => window.location.assign("?check")} />
          </Section>
          <Section title="Reports">
            <PrintView />
          </Section>
          <Section title="Photo library">
            <PhotoLibrary />
          </Section>
        </div>
      )}
    </>
  );
}
