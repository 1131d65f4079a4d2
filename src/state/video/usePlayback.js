import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useLayoutEffect, useState } from "react";
import openClip from "../../video/openClip";
import { useApp } from "../AppContext";
import createPlayback from "./createPlayback";

/** Opens a video for as long as the screen lives: `{ playback }`, `{ error }`, or neither while it loads. */
export default function usePlayback(uri, turnDeg) {
  const { device } = useApp();
  const [opened, setOpened] = useState({});

  useEffect(() => {
    if (!uri) return;
    const opening = openClip(device, uri)
      .then((clip) => ({ uri, playback: createPlayback(device, uri, clip) }))
      .catch((error) => ({ uri, error }));
    opening.then(setOpened);
    return () => void opening.then(({ playback }) => playback?.close());
  }, [device, uri]);

  const { playback, error } = opened.uri === uri ? opened : {};
  useLayoutEffect(() => playback?.turnTo(turnDeg), [playback, turnDeg]);
  useFocusEffect(
    useCallback(() => {
      playback?.refresh();
      return () => playback?.pause();
    }, [playback]),
  );
  return { playback, error };
}
