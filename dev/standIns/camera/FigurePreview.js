import { useEffect, useImperativeHandle, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { previewSize } from "../../../src/capture/framing";
import { squatPose } from "../../figure";
import { paintFigure, photographFigure } from "../../figure/inBrowser";
import { simulation } from "../../simulation";
import createRecorder from "./createRecorder";
import followOutline from "./followOutline";

const SQUAT_MS = 3000;

const sceneOf = ({ rollDeg, figureView, figurePose }) =>
  figureView === "nobody" ? { rollDeg, person: false } : { rollDeg, view: figureView, pose: figurePose };

// A phone saves a landscape shot upright.
function photograph({ rollDeg, ...scene }, landscape) {
  const quarterTurns = Math.round(rollDeg / 90);
  const [width, height] = landscape || quarterTurns % 2 ? [1600, 1200] : [1200, 1600];
  return photographFigure({ ...scene, width, height, rollDeg: rollDeg - 90 * quarterTurns });
}

/** A camera that points at the drawn figure, who squats while being filmed. */
export default function FigurePreview({ ref, mode, facing, onReady }) {
  const canvas = useRef(null);
  const screen = useWindowDimensions();
  const landscape = screen.width > screen.height;
  const scene = useStore(simulation, useShallow(sceneOf));

  useEffect(() => followOutline(canvas.current.parentElement), []);

  useEffect(() => {
    paintFigure(canvas.current, { ...scene, camera: facing }).then(() => canvas.current && onReady());
  }, [scene, facing, landscape, onReady]);

  useImperativeHandle(ref, () => {
    const surface = canvas.current;
    const inView = () => ({ ...sceneOf(simulation.getState()), camera: facing });
    const squatAt = (ms) => squatPose(45 * (1 - Math.cos((2 * Math.PI * ms) / SQUAT_MS)));
    return {
      ...createRecorder(surface, (ms) => paintFigure(surface, { ...inView(), pose: squatAt(ms) })),
      async takePhoto() {
        const { uri, width, height } = await photograph(inView(), landscape);
        return { uri, width, height };
      },
    };
  }, [facing, landscape]);

  const style = { position: "absolute", width: "100%", height: "100%", scale: facing === "front" ? "-1 1" : "1" };
  return <canvas ref={canvas} {...previewSize(mode, { width: 960, height: 960 }, { landscape })} style={style} />;
}
