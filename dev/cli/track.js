// npm run -s track -- VIDEO [NAME.SIDE]: prints each repetition of that angle, or of the leading knee's flexion, as JSON.
import { openAsBlob, statSync } from "node:fs";
import path from "node:path";
import { roundAngle } from "../../src/measure/format";
import { isDetectable } from "../../src/measure/named/catalog";
import { NAMED } from "../../src/measure/named/table";
import { SIDES } from "../../src/measure/named/views";
import followJoint from "../video/followJoint";
import { startFrames } from "./node/frames";
import { createNodeDevice } from "./nodeDevice";

const files = {
  sizeOf: async (file) => statSync(file).size,
  read: async (file, offset, length) => (await openAsBlob(file)).slice(offset, offset + length).bytes(),
  freeBytes: async () => Infinity,
};

async function repetitionsIn(file, angle) {
  const frames = await startFrames();
  try {
    const { track, timeline, curve } = await followJoint({ ...createNodeDevice(), files, frames }, file, angle);
    if (track.toMs < timeline.durationMs) console.error("Only the first 60 seconds were analyzed.");
    if (!curve) console.error("That angle cannot be followed from where this video was filmed.");
    return curve?.repetitions ?? [];
  } catch (error) {
    if (error.code !== "nobody") throw error;
    console.error(error.message);
    return [];
  } finally {
    await frames.stop();
  }
}

function angleCalled(text) {
  const [name, side = null] = text.split(".");
  const names = Object.keys(NAMED).filter((one) => isDetectable(one));
  if (!names.includes(name)) throw new Error(`No angle is called ${name}. Choose from ${names.join(", ")}.`);
  if (NAMED[name].sided ? side in SIDES : !side) return { name, side };
  throw new Error(NAMED[name].sided ? `Give a side: ${name}.left or ${name}.right.` : `${name} has no side.`);
}

async function main(argument, angle) {
  if (!argument) throw new Error("Usage: npm run -s track -- VIDEO [NAME.SIDE]");
  const found = await repetitionsIn(
    path.resolve(process.env.INIT_CWD ?? "", argument),
    angle ? angleCalled(angle) : "knee_angle",
  );
  const repetitions = found.map(({ timeMs, value, circle }) => ({
    seconds: Math.round(timeMs) / 1000,
    degrees: circle ? 360 : value && roundAngle(value, 1),
  }));
  console.log(JSON.stringify({ repetitions }));
}

main(...process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
