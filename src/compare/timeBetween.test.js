import { timeBetween } from "./timeBetween";

test.each([
  ["2026-03-01T10:00", "2026-03-01T10:00:40", "Under a minute apart"],
  ["2026-03-01T10:00", "2026-03-01T10:45", "45 minutes later"],
  ["2026-03-01T10:00", "2026-03-01T12:05", "2 hours 5 minutes later"],
  ["2026-03-01T18:00", "2026-03-02T09:00", "1 day later"],
  ["2026-03-02T17:00", "2026-04-13T08:00", "6 weeks later"],
  ["2026-04-15T08:00", "2026-03-02T17:00", "6 weeks 2 days earlier"],
  ["2025-01-10T12:00", "2026-03-10T09:00", "1 year 2 months later"],
])("from %s to %s is %s", (left, right, words) => {
  expect(timeBetween({ capturedAt: left }, { capturedAt: right })).toBe(words);
});

test("there is no time to an undated photo", () => {
  expect(timeBetween({ capturedAt: "2026-03-01" }, { capturedAt: "2026-04-01", undated: true })).toBe(
    "Undated: read left to right",
  );
});
