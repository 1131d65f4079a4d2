import { useStore } from "zustand";
import { annotationsOf } from "../../overlay/annotations";
import useSettings from "../../state/useSettings";
import Overlay from "../stage/Overlay";

/** A curve's lines and value on the frame that is showing. Nothing is drawn in a gap. */
export default function MovementOverlay({ video, playback, curve, box }) {
  const frame = useStore(playback.store, (state) => state.still?.frame ?? state.frame);
  const decimals = useSettings((settings) => settings.decimals);
  const seen = curve.at(playback.clip.timeline.startOf(frame));
  if (!seen) return null;
  const entries = annotationsOf([seen.measurement]);
  return (
    <Overlay
      entries={entries}
      photo={video}
      width={box.width}
      height={box.height}
      decimals={decimals}
      pointNumbers={false}
    />
  );
}
