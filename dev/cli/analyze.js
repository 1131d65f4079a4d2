// npm run -s analyze -- DIR [--points FILE]: prints the values that the app shows for each visit of a lab set, as JSON.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { createDetector, readLabVisits } from "./node/labVisits";
import { createNodeDevice } from "./nodeDevice";

const fromCaller = (...parts) => path.resolve(process.env.INIT_CWD ?? "", ...parts);
const readJson = async (file) => JSON.parse(new TextDecoder().decode(await readFile(file)));

async function main() {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { points: { type: "string" } } });
  if (positionals.length !== 1) throw new Error("Usage: npm run -s analyze -- DIR [--points FILE]");
  const folder = fromCaller(positionals[0]);
  const shots = await readJson(path.join(folder, "shots.json"));
  const points = values.points && (await readJson(fromCaller(values.points)));
  const detector = createDetector(createNodeDevice().pose);
  console.log(JSON.stringify(await readLabVisits(shots, { folder, detector, points })));
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
