import counted from "../../utils/counted";

export const RECORD_WORDS = {
  photo: { title: "Photo", one: "photo", many: "photos", stays: "Saved measurement images stay." },
  video: {
    title: "Video",
    one: "video",
    many: "videos",
    stays:
      "Any range and repetitions leave the charts. Photos taken from video frames and saved measurement images stay.",
  },
  image: {
    title: "Measurement image",
    shortTitle: "Image",
    one: "measurement image",
    many: "measurement images",
    stays: "The source photo and its measurements stay.",
  },
};

/** The confirmation for deleting records of one type: exactly what goes, and what stays. */
export function deletionQuestion(records) {
  const { one, many, stays } = RECORD_WORDS[records[0].type];
  const single = records.length === 1;
  const measurements = records.reduce((sum, record) => sum + (record.measurementCount ?? 0), 0);
  const along = measurements > 0 ? ` and ${single ? "its" : "their"} ${counted(measurements, "measurement")}` : "";
  return {
    icon: "trash",
    title: single ? `Delete this ${one}?` : `Delete ${counted(records.length, one, many)}?`,
    message: `The ${single ? one : many}${along} will be deleted for good. ${stays}`,
    confirmLabel: "Delete",
    danger: true,
  };
}

/** "2 without a date · 1 failed", from `[count, words]` pairs. Zeros are left out. */
export const tally = (counts) =>
  counts
    .filter(([count]) => count > 0)
    .map(([count, words]) => `${count}\u00a0${words}`)
    .join(" · ");
