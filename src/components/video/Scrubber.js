import { useStore } from "zustand";
import formatClock from "../../video/formatClock";
import Slider from "../ui/Slider";

/** Makes its children, which draw `fromMs` to `toMs` between the two `insets`, move the video under a finger. */
export default function Scrubber({ playback, fromMs, toMs, ...area }) {
  const { timeline } = playback.clip;
  const frame = useStore(playback.store, (state) => state.frame);
  return (
    <Slider
      aria-label="Video position"
      aria-valuemin={1}
      aria-valuemax={timeline.last + 1}
      aria-valuenow={frame + 1}
      aria-valuetext={`${formatClock(timeline.startOf(frame))}, frame ${frame + 1}`}
      onSlide={(share) => playback.scrubTo(timeline.frameAt(fromMs + share * (toMs - fromMs)))}
      onRelease={() => playback.step(0)}
      onStep={playback.step}
      {...area}
    />
  );
}
