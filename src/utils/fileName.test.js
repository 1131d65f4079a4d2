import fc from "fast-check";
import { fileName } from "./fileName";

const DAY = new Date(2027, 0, 7, 23, 30);

test.each([
  [["Stanceline", "Left knee", DAY], "Stanceline Left knee 2027-01-07.pdf"],
  [["Stanceline", null, "", undefined, DAY], "Stanceline 2027-01-07.pdf"],
  [["山田 太郎", "Zoë 🦵"], "山田 太郎 Zoë 🦵.pdf"],
  [["../../etc/passwd"], "etc passwd.pdf"],
  [['O\'Neil: "before",\n50% <b>'], "ONeil before 50 b.pdf"],
  [["photo\u202Egpj.exe"], "photo gpj.exe.pdf"],
  [["part", 2], "part 2.pdf"],
  [["???", "..."], "Stanceline.pdf"],
])("%j is named %s", (parts, name) => {
  expect(fileName(parts, "pdf")).toBe(name);
});

test("any label gives one short, visible file name that keeps its date", () => {
  const hostile = fc.constantFrom(...'/\\:*?"<>|%#. \n\0', "\uD83D", "🦵", "膝");
  const label = fc.oneof(
    fc.string({ unit: "binary", maxLength: 400, size: "max" }),
    fc.string({ unit: hostile, maxLength: 400, size: "max" }),
  );
  fc.assert(
    fc.property(label, label, (first, second) => {
      const name = fileName([first, second, DAY], "csv");
      expect(name).toMatch(/2027-01-07\.csv$/);
      expect(name).not.toMatch(/^[.\s-]|\.\.|[/\\:*?"<>|%#\0-\x1F]/);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
      expect(encodeURIComponent(name)).toMatch(/^[\w.()%-]+$/);
    }),
  );
});
