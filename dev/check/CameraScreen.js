import { useEffect, useState } from "react";
import CameraPage from "../../src/components/capture/CameraPage";
import Hint from "../../src/components/ui/Hint";
import useCamera from "../../src/state/capture/useCamera";

/** The app's own camera, for one photo or video. */
export default function CameraScreen({ navigation, route, store }) {
  const { mode, title, steps } = route.params;
  const camera = useCamera();
  const [{ handOver }] = useState(store.getState);
  const [outcome, setOutcome] = useState(null);
  const { perform, shoot, record } = camera.getState();

  useEffect(() => () => handOver(), [handOver]);
  useEffect(() => {
    if (!outcome || camera.getState().leaving) return;
    handOver(outcome);
    navigation.goBack();
  }, [outcome, camera, handOver, navigation]);

  const capture = () =>
    perform(async (signal) => {
      const capturing = mode === "photo" ? shoot() : record({}, signal);
      await Promise.allSettled([capturing]);
      setOutcome(capturing);
    });

  return (
    <CameraPage
      camera={camera}
      mode={mode}
      header={{ title }}
      label={mode === "photo" ? "Take photo" : "Record video"}
      onShoot={capture}
    >
      <Hint tone="placing">{steps}</Hint>
    </CameraPage>
  );
}
