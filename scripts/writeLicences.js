// Writes the licences that About shows: those of every dependency, and of every package in the phone bundle.
// Run with: npm run licences
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { dependencies } from "../package.json";
import { projectRoot, runExpo } from "../test/runExpo";

const read = (...parts) => readFileSync(path.resolve(projectRoot, ...parts), "utf8");

function bundledPackages() {
  const folder = mkdtempSync(path.join(tmpdir(), "stanceline-"));
  runExpo(["export", "-p", "android", "--source-maps", "--no-bytecode", "--no-minify", "--output-dir", folder]);
  const map = readdirSync(folder, { recursive: true }).find((file) => file.endsWith(".map"));
  const { sources } = JSON.parse(read(folder, map));
  rmSync(folder, { recursive: true });
  return sources.flatMap((source) => source.match(/node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/)?.[0] ?? []);
}

// Licence files are wrapped for a wide editor.
const reflow = (text) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");

function describe(folder) {
  const { name, license } = JSON.parse(read(folder, "package.json"));
  const files = readdirSync(path.join(projectRoot, folder)).filter((file) => /^licen[cs]e/i.test(file));
  const text = files.map((file) => read(folder, file)).join("\n\n");
  return { name, licence: license, text: text || `Released by its authors under the ${license} licence.` };
}

const apache = { licence: "Apache-2.0", text: read("assets/licenses/Apache-2.0.txt") };
const folders = [...bundledPackages(), ...Object.keys(dependencies).map((name) => `node_modules/${name}`)];
const packages = [...new Map(folders.map(describe).map((part) => [part.name, part])).values()];
const parts = [
  { name: "BlazePose models, by Google", ...apache },
  { name: "LiteRT, by Google", ...apache },
  { name: "OpenSSL, by the OpenSSL Project", ...apache },
  ...packages.sort((a, b) => a.name.localeCompare(b.name, "en")),
];

const texts = [...new Set(parts.map(({ text }) => reflow(text)))];
const listed = parts.map(({ text, ...part }) => ({ ...part, text: texts.indexOf(reflow(text)) }));
writeFileSync(
  path.join(projectRoot, "assets/licenses/all.json"),
  `${JSON.stringify({ parts: listed, texts }, null, 2)}\n`,
);
