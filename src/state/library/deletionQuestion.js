import counted from "../../utils/counted";

export const RECORD_NOUNS = { photo: "photo", video: "video", image: "measurement image" };

const WHAT_STAYS = {
  photo: "Saved measurement images stay.",
  video: "Photos taken from video frames and saved measurement images stay.",
  image: "The source photo and its measurements stay.",
};

/** The confirmation for deleting records of one type: exactly what goes, and what stays. */
export default function deletionQuestion(records) {
  const { type } = records[0];
  const noun = RECORD_NOUNS[type];
  const single = records.length === 1;
  const measurements = records.reduce((sum, record) => sum + (record.measurementCount ?? 0), 0);
  const along = measurements > 0 ? ` and ${single ? "its" : "their"} ${counted(measurements, "measurement")}` : "";
  return {
    icon: "trash",
    title: single ? `Delete this ${noun}?` : `Delete ${counted(records.length, noun)}?`,
    message: `The ${single ? noun : `${noun}s`}${along} will be deleted for good. ${WHAT_STAYS[type]}`,
    confirmLabel: "Delete",
    danger: true,
  };
}
