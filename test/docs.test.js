import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { scripts } from "../package.json";
import { CSV_LAYOUTS } from "../src/reports/csvLayouts";

const inProject = (...parts) => path.resolve(__dirname, "..", ...parts);
const read = (file) => readFileSync(inProject(file), "utf8");
const filesIn = (folder, pattern) =>
  readdirSync(inProject(folder), { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => path.join(folder, file));
const allOf = (pattern, text) => [...text.matchAll(pattern)].map((match) => match[1].replace(/\s+/g, " "));

const GUIDE = filesIn("docs/guide", /\.md$/);
const PAGES = ["README.md", "CHANGELOG.md", "LOOK.md", ...filesIn("docs", /\.md$/)];
const SCRIPT = /npm\s+run\s+(?:-s\s+)?([\w:]+)/g;
const SOURCE_PATH = /[`\s]((?:src|dev|test|e2e|bench|plugins|scripts|assets)\/[\w./]*)/g;

const anchorOf = (heading) =>
  heading
    .toLowerCase()
    .replace(/[^\w -]/g, "")
    .replaceAll(" ", "-");

function linksOf(page) {
  return allOf(/\]\((?!https:)([^)]+)\)/g, read(page)).map((link) => {
    const [file, anchor] = link.split("#");
    return { file: file ? inProject(path.dirname(page), file) : inProject(page), anchor };
  });
}

const leadsSomewhere = ({ file, anchor }) =>
  existsSync(file) && (!anchor || allOf(/^#+ (.+)$/gm, read(file)).some((heading) => anchorOf(heading) === anchor));

test.each(PAGES)("the links, pictures, scripts and paths in %s exist", (page) => {
  expect(linksOf(page).filter((link) => !leadsSomewhere(link))).toEqual([]);
  expect(allOf(SCRIPT, read(page)).filter((name) => !scripts[name])).toEqual([]);
  expect(allOf(SOURCE_PATH, read(page)).filter((file) => !existsSync(inProject(file)))).toEqual([]);
});

test("the README lists every page, and every picture is shown", () => {
  const unlinked = (files, pages) => {
    const linked = pages.flatMap(linksOf).map(({ file }) => file);
    return files.filter((file) => !linked.includes(inProject(file)));
  };
  expect(unlinked(filesIn("docs", /\.md$/), ["README.md"])).toEqual([]);
  expect(unlinked(filesIn("docs", /\.webp$/), PAGES)).toEqual([]);
});

describe("the guide", () => {
  const source = filesIn("src", /(?<!\.test)\.js$/)
    .map(read)
    .join("\n");

  test.each(GUIDE)("%s puts only the app's own labels in bold, and names no path or command", (page) => {
    expect(allOf(/\*\*([^*]+)\*\*/g, read(page)).filter((label) => !source.includes(`"${label}"`))).toEqual([]);
    expect([SCRIPT, SOURCE_PATH].flatMap((pattern) => allOf(pattern, read(page)))).toEqual([]);
  });
});

test.each(Object.keys(CSV_LAYOUTS))("every column of the CSV by %s is described", (layout) => {
  const formats = read("docs/dev/formats.md");
  expect(CSV_LAYOUTS[layout].header.filter((column) => !formats.includes(`\`${column}\``))).toEqual([]);
});
