// npm run -s track -- VIDEO: prints each repetition of the better-seen knee's flexion, as JSON.
import { openAsBlob, statSync } from "node:fs";
import path from "node:path";
import { roundAngle } from "../../src/measure/format";
import followJoint from "../video/followJoint";
import { startFrames } from "./node/frames";
import { createNodeDevice } from "./nodeDevice";

const files = {
  sizeOf: async (file) => statSync(file).size,
  read: async (file, offset, length) => (await openAsBlob(file)).slice(offset, offset + length).bytes(),
  freeBytes: async () => Infinity,
};

async function repetitionsIn(file) {
  const frames = await startFrames();
  try {
    const { track, timeline, curve } = await followJoint({ ...createNodeDevice(), files, frames }, file, "knee_angle");
    if (track.toMs < timeline.durationMs) console.error("Only the first 60 seconds were analyzed.");
    return curve.repetitions;
  } catch (error) {
    if (error.code !== "nobody") throw error;
    console.error(error.message);
    return [];
  } finally {
    await frames.stop();
  }
}

async function main(argument) {
  if (!argument) throw new Error("Usage: npm run -s track -- VIDEO");
  const found = await repetitionsIn(path.resolve(process.env.INIT_CWD ?? "", argument));
  const repetitions = found.map(({ timeMs, value }) => ({
    seconds: Math.round(timeMs) / 1000,
    degrees: roundAngle(value, 1),
  }));
  console.log(JSON.stringify({ repetitions }));
}

main(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
