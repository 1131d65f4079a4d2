import { useEffect, useImperativeHandle, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { previewSize } from "../../../src/capture/framing";
import { squatPose } from "../../figure";
import withExif from "../../figure/withExif";
import { simulation } from "../../simulation";
import { temporaryUri } from "../files";
import createRecorder from "./createRecorder";
import followOutline from "./followOutline";
import { paintThroughLens } from "./lens";

const SQUAT_MS = 3000;

const sceneOf = ({ rollDeg, pitchDeg, lens, figureView, figurePose, testScene }) => ({
  ...{ rollDeg, pitchDeg, lensMm: parseInt(lens, 10) || 0 },
  ...(figureView === "nobody" ? { person: false } : { pose: figurePose, ...testScene, view: figureView }),
});

// A phone saves a landscape shot upright.
async function photograph({ rollDeg, ...scene }, landscape) {
  const quarterTurns = Math.round(rollDeg / 90);
  const [width, height] = landscape || quarterTurns % 2 ? [1600, 1200] : [1200, 1600];
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  await paintThroughLens(canvas, { ...scene, rollDeg: rollDeg - 90 * quarterTurns });
  const jpeg = await (await fetch(canvas.toDataURL("image/jpeg", 0.92))).arrayBuffer();
  const tagged = withExif(new Uint8Array(jpeg), { equivalentMm: scene.lensMm });
  return new Blob([tagged], { type: "image/jpeg" });
}

/** A camera that points at the drawn figure, who squats while being filmed. */
export default function FigurePreview({ ref, mode, facing, onReady }) {
  const canvas = useRef(null);
  const screen = useWindowDimensions();
  const landscape = screen.width > screen.height;
  const scene = useStore(simulation, useShallow(sceneOf));

  useEffect(() => followOutline(canvas.current.parentElement), []);

  useEffect(() => {
    paintThroughLens(canvas.current, { ...scene, camera: facing }).then(() => canvas.current && onReady());
  }, [scene, facing, landscape, onReady]);

  useImperativeHandle(ref, () => {
    const surface = canvas.current;
    const inView = () => ({ ...sceneOf(simulation.getState()), camera: facing });
    const squatAt = (ms) => squatPose(45 * (1 - Math.cos((2 * Math.PI * ms) / SQUAT_MS)));
    return {
      ...createRecorder(surface, (ms) => paintThroughLens(surface, { ...inView(), pose: squatAt(ms) })),
      takePhoto: async () => ({
        uri: temporaryUri(simulation.getState().readyShot ?? (await photograph(inView(), landscape)), "shot.jpg"),
      }),
      // As on Android, a recording is not turned with the phone.
      uprightAtDeg: () => 0,
    };
  }, [facing, landscape]);

  const style = { position: "absolute", width: "100%", height: "100%", scale: facing === "front" ? "-1 1" : "1" };
  return <canvas ref={canvas} {...previewSize(mode, { width: 960, height: 960 }, { landscape })} style={style} />;
}
