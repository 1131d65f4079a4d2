import { createVideoPlayer, VideoView } from "expo-video";

const CLOCK_INTERVAL_SECONDS = 1 / 30;

/** A silent player. It reports its clock while it plays, any stop (also one made by the system), and failure. */
function open(uri, { onTime, onStop, onError }) {
  const native = createVideoPlayer(uri);
  native.muted = true;
  native.audioMixingMode = "mixWithOthers";
  native.allowsExternalPlayback = false;
  const subscriptions = [
    native.addListener("timeUpdate", ({ currentTime }) => onTime(currentTime * 1000)),
    // A player that is filling its buffer also says that it is not playing, but will carry on.
    native.addListener("playingChange", ({ isPlaying }) => !isPlaying && native.status !== "loading" && onStop()),
    native.addListener("statusChange", ({ status, error }) => status === "error" && onError(new Error(error?.message))),
  ];

  function pause() {
    native.timeUpdateEventInterval = 0;
    native.pause();
  }

  return {
    native,
    pause,
    timeMs: () => native.currentTime * 1000,
    // On iOS, setting the rate starts playback, so it is set only here.
    play(speed) {
      native.playbackRate = speed;
      native.timeUpdateEventInterval = CLOCK_INTERVAL_SECONDS;
      native.play();
    },
    seek(timeMs) {
      native.currentTime = timeMs / 1000;
    },
    setScrubbing(scrubbingModeEnabled) {
      native.scrubbingModeOptions = { scrubbingModeEnabled };
    },
    close() {
      subscriptions.forEach((subscription) => subscription.remove());
      pause();
      native.release();
    },
  };
}

// Android's default surface is drawn outside the view tree, where it lags behind screen transitions.
function PlayerView({ opened, style }) {
  return (
    <VideoView
      player={opened.native}
      style={style}
      contentFit="contain"
      nativeControls={false}
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
    />
  );
}

export const player = { open, PlayerView };
