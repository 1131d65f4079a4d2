// npm run -s detect -- DIR: prints the landmarks that the app finds in each image of a folder, as JSON.
import { readdir } from "node:fs/promises";
import path from "node:path";
import { createNodeDevice } from "./nodeDevice";

const IMAGE_FILE = /\.(jpe?g|png|webp|gif|tiff?|avif|hei[cf])$/i;

function report(message) {
  console.error(message);
  process.exitCode = 1;
}

async function main(argument) {
  if (!argument) throw new Error("Usage: npm run -s detect -- DIR");
  const folder = path.resolve(process.env.INIT_CWD ?? "", argument);
  const files = (await readdir(folder)).filter((file) => IMAGE_FILE.test(file)).sort();
  const { pose } = createNodeDevice();

  const results = {};
  for (const file of files) {
    const start = performance.now();
    const landmarks = await pose.detectPose(path.join(folder, file)).catch((error) => {
      console.error(`${file} could not be read: ${error.message}`);
      return [];
    });
    results[file] = {
      ms: Math.round(performance.now() - start),
      landmarks,
    };
  }
  console.log(JSON.stringify(results));
}

main(process.argv[2]).catch((error) => report(error.message));
