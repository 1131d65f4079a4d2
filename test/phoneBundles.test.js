import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { scripts } from "../package.json";
import { projectRoot, runExpo } from "./runExpo";

const output = path.join(projectRoot, "dist");

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

beforeAll(() => {
  runExpo(["export", "-p", "ios", "-p", "android", "--source-maps", "external", "--dump-assetmap", ...bytecode]);
}, 1200000);

function sourcesOf(platform) {
  const folder = path.join(output, "_expo/static/js", platform);
  return fs
    .readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(folder, name), "utf8")).sources);
}

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  test("holds every phone service", () => {
    const services = fs
      .readdirSync(path.join(projectRoot, "src/device"))
      .filter((name) => /(?<!\.test)\.js$/.test(name))
      .map((name) => `/src/device/${name}`);
    const sources = sourcesOf(platform);
    expect(services.filter((service) => !sources.includes(service))).toEqual([]);
  });

  test("holds nothing from dev/, the tests or the browser's libraries", () => {
    const unwanted =
      /^\/(dev|test|e2e|bench)\/|stanceline-dev|react-native-web\/|@litertjs|@mediapipe|canvaskit-wasm|sql\.js\//;
    expect(sourcesOf(platform).filter((source) => unwanted.test(source))).toEqual([]);
  });

  test("of the phone check builds, as a release build of its entry would, on the same services", () => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), "stanceline-"));
    const [bundle, map] = ["check.js", "check.map"].map((name) => path.join(folder, name));
    const [, entry] = /ENTRY_FILE=(\S+)/.exec(scripts[`${platform}:check`]);
    const options = {
      platform,
      "entry-file": entry,
      dev: "false",
      minify: "false",
      "bundle-output": bundle,
      "sourcemap-output": map,
    };
    runExpo(["export:embed", ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])]);
    const { sources } = JSON.parse(fs.readFileSync(map, "utf8"));
    fs.rmSync(folder, { recursive: true });

    const servicesIn = (all) => all.flatMap((source) => source.match(/\/src\/device\/.*/) ?? []).sort();
    expect(servicesIn(sources)).toEqual(servicesIn(sourcesOf(platform)));
    expect(sources).toContainEqual(expect.stringContaining("/dev/check/automaticChecks.js"));
    expect(sources.filter((source) => /standIns|react-native-web\//.test(source))).toEqual([]);
  }, 600000);
});

test("no asset comes from dev/", () => {
  const assets = Object.values(JSON.parse(fs.readFileSync(path.join(output, "assetmap.json"), "utf8")));
  const folders = assets.flatMap(({ files }) =>
    files.map((file) => path.relative(projectRoot, file).split(path.sep)[0]),
  );
  expect(folders).toContain("node_modules");
  expect(folders).not.toContain("dev");
});
