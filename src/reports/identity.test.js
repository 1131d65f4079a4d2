import fc from "fast-check";
import { sharedName, sharedText, subjectOf } from "./identity";

const numbered = (name, recordNumber = "A-12") => ({ name, recordNumber, byNumber: true });

test("a record number stands beside the name, or in its place", () => {
  const people = [
    { name: "Ada" },
    { name: "Ada", recordNumber: "7" },
    numbered("Ada", "7"),
    numbered("Ada", null),
    null,
  ];
  expect(people.map(subjectOf)).toEqual(["Ada", "Ada · Record 7", "Record 7", "", ""]);
  expect(people.map(sharedName)).toEqual(["Ada", "Ada", "7", null, undefined]);
});

test.each([
  ["Zoë Martín", "zoe’s knee. ZOE MARTIN, not Martina", "A-12’s knee. A-12, not Martina"],
  ["Anne-Marie J. Roy", "Anne-Marie_2: J curve", "A-12_2: J curve"],
  ["山田 花子", "山田花子さんの膝", "A-12さんの膝"],
])("the name %s is taken out of what was written", (name, text, shared) => {
  expect(sharedText(text, numbered(name))).toBe(shared);
  expect(sharedText(text, { name, recordNumber: "A-12" })).toBe(text);
});

test("no word of the name is left, and the number stays as it was typed", () => {
  const pieces = fc.array(fc.constantFrom("Ada", "KING", "ada", "knee"), { minLength: 1 });
  fc.assert(
    fc.property(pieces, fc.constantFrom(" ", "-", ", ", "\n", "/", "1"), (words, gap) => {
      const shared = sharedText(["King", ...words].join(gap), numbered("Ada King", "$&"));
      expect(shared).not.toMatch(/ada|king/i);
      expect(shared).toMatch(/^\$&/);
      expect(shared.split("knee")).toHaveLength(1 + words.filter((word) => word === "knee").length);
    }),
  );
});
