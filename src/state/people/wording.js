import { colors } from "../../theme";
import counted from "../../utils/counted";
import { formatDate } from "../../utils/dates";

const countsOf = (pairs) => pairs.filter(([count]) => count > 0).map(([count, noun]) => counted(count, noun));

const listed = (items) => (items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items[0]);

/** "A-1042 · 3 visits · 12 photos · 7 Jan 2027" */
export function personSummary({ recordNumber, visitCount, photoCount, videoCount, typedCount, lastRecordAt }) {
  const counts = countsOf([
    [visitCount, "visit"],
    [photoCount, "photo"],
    [videoCount, "video"],
    [typedCount, "reading"],
  ]);
  return (
    [recordNumber, ...counts, lastRecordAt && formatDate(lastRecordAt)].filter(Boolean).join(" · ") || "No records yet"
  );
}

export const namesakeQuestion = (namesake) => ({
  icon: "people",
  title: "This name is in use",
  message: `${namesake.name}: ${personSummary(namesake)}. Two people with one name are easily mixed up.`,
  confirmLabel: "Keep both",
  cancelLabel: "Change the name",
});

/** The question before deleting a person: exactly what goes. Its answer is `{ keepRecords }`. */
export function personDeletionQuestion(person, contents) {
  const always = [
    "name",
    ...(person.note ? ["note"] : []),
    ...countsOf([
      [contents.visitCount, "visit"],
      [contents.typedCount, "goniometer reading"],
    ]),
  ];
  const records = countsOf([
    [contents.photoCount, "photo"],
    [contents.videoCount, "video"],
    [contents.measurementCount, "measurement"],
    [contents.imageCount, "measurement image"],
  ]);
  const choice = `Their ${listed(records)} can stay in the Library under no name, or be deleted too.`;
  const answers = records.length
    ? [
        { label: "Delete person, keep records", value: { keepRecords: true } },
        { label: "Delete person and records", tone: "danger", value: { keepRecords: false } },
      ]
    : [{ label: "Delete", tone: "danger", value: { keepRecords: true } }];
  return {
    icon: "trash",
    color: colors.danger,
    title: `Delete ${person.name}?`,
    message: `Their ${listed(always)} will be deleted for good. ${records.length ? choice : "They have no records."}`,
    buttons: [...answers, { label: "Cancel", tone: "neutral" }],
  };
}
