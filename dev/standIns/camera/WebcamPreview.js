import { useImperativeHandle, useRef } from "react";
import { camera } from "../../../src/device/camera";
import { blobAt } from "../files";
import createRecorder from "./createRecorder";

/** The real expo-camera. In a browser it neither crops to its preview nor records, so both are added here. */
export default function WebcamPreview({ ref, onReady, ...rest }) {
  const frame = useRef(null);
  const real = useRef(null);

  useImperativeHandle(ref, () => {
    const [box, canvas] = [frame.current, document.createElement("canvas")];
    const video = box.querySelector("video");
    const paint = (source) =>
      canvas
        .getContext("2d")
        .drawImage(source, (canvas.width - video.videoWidth) / 2, (canvas.height - video.videoHeight) / 2);
    const recorder = createRecorder(canvas, () => paint(video));

    function sizeAsPreviewed() {
      const scale = Math.min(video.videoWidth / box.clientWidth, video.videoHeight / box.clientHeight);
      // Video encoders want even sides.
      canvas.width = 2 * Math.round((box.clientWidth * scale) / 2);
      canvas.height = 2 * Math.round((box.clientHeight * scale) / 2);
    }

    return {
      stopRecording: recorder.stopRecording,
      uprightAtDeg: () => null,
      record() {
        sizeAsPreviewed();
        return recorder.record();
      },
      async takePhoto() {
        sizeAsPreviewed();
        const { uri } = await real.current.takePhoto();
        paint(await createImageBitmap(await blobAt(uri)));
        return { uri: canvas.toDataURL("image/jpeg", 0.95) };
      },
    };
  }, []);

  // expo-camera reports readiness before the stream has a picture.
  return (
    <div ref={frame} style={{ position: "absolute", inset: 0 }} onCanPlayThroughCapture={onReady}>
      <camera.Preview ref={real} {...rest} />
    </div>
  );
}
