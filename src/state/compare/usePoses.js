import { useEffect, useState } from "react";
import { useApp } from "../AppContext";

/** The landmarks of each photo by its URI, found one photo after the other; an empty list where nobody was found. */
export default function usePoses(uris) {
  const { pose } = useApp().device;
  const [poses, setPoses] = useState({});
  const next = uris.find((uri) => uri && !poses[uri]);

  useEffect(() => {
    if (!next) return undefined;
    const controller = new AbortController();
    pose
      .detectPose(next, { signal: controller.signal })
      .catch(() => [])
      .then((landmarks) => controller.signal.aborted || setPoses((known) => ({ ...known, [next]: landmarks })));
    return () => controller.abort();
  }, [pose, next]);

  // A first detection can run out of time while the models load.
  const lookAgain = () =>
    setPoses((known) => Object.fromEntries(Object.entries(known).filter(([, found]) => found.length)));

  return { poses, detecting: Boolean(next), lookAgain };
}
