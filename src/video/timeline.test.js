import { cumsum, least, range } from "d3-array";
import fc from "fast-check";
import formatClock from "./formatClock";
import { createTimeline, steadyTimeline } from "./timeline";

const frameLengths = fc.array(fc.double({ min: 1000 / 240, max: 500, noNaN: true }), { minLength: 1, maxLength: 40 });

test("a frame's seek time finds that frame by either phone's rule, even in whole milliseconds", () => {
  fc.assert(
    fc.property(frameLengths, (lengths) => {
      const edges = [0, ...cumsum(lengths)];
      const starts = edges.slice(0, -1);
      const timeline = createTimeline(starts, edges.at(-1));
      starts.forEach((start, frame) => {
        const time = Math.round(timeline.seekTimeOf(frame));
        expect(starts.findLastIndex((other) => other <= time)).toBe(frame);
        expect(least(range(starts.length), (other) => Math.abs(starts[other] - time))).toBe(frame);
        expect(time).toBeLessThan(timeline.durationMs);
        expect(timeline.frameAt(time)).toBe(frame);
        expect(timeline.frameAt(Math.floor(start))).toBe(frame);
      });
    }),
  );
});

test("times outside the video give its first and last frame", () => {
  const timeline = steadyTimeline(4000, null);
  expect([timeline.frameAt(-5), timeline.frameAt(4000), timeline.frameAt(9e9)]).toEqual([0, 119, 119]);
});

test("the clock carries into seconds and minutes", () => {
  expect([0, 1234, 59996, 65200].map(formatClock)).toEqual(["0:00.00", "0:01.23", "1:00.00", "1:05.20"]);
});
