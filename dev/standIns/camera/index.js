import { useStore } from "zustand";
import { simulation } from "../../simulation";
import FigurePreview from "./FigurePreview";
import WebcamPreview from "./WebcamPreview";

function Preview(props) {
  const source = useStore(simulation, (state) => state.cameraSource);
  return source === "webcam" ? <WebcamPreview {...props} /> : <FigurePreview {...props} />;
}

const getPermission = async () => simulation.getState().cameraPermission;

export const camera = { Preview, getPermission, requestPermission: getPermission, listFiles: async () => [] };
