import measurementReport, { MOST_PAGES } from "../../reports/measurementReport";
import measurementsCsv from "../../reports/measurementsCsv";
import readMeasured from "../../reports/readMeasured";
import { useApp } from "../AppContext";
import { useCoverReview } from "../faces/useCoverFaces";
import useDialogs from "../useDialogs";
import useSettings from "../useSettings";
import useDoubtCheck from "../visits/useDoubtCheck";
import useReports from "./useReports";

const tooManyPages = (count) => ({
  icon: "documents",
  title: "Too many for one PDF",
  message: `A PDF holds at most ${MOST_PAGES} measurements, and ${count} are selected. Select fewer, or choose CSV.`,
});

/** The person's name and the label, where they are the same for all. */
const subjectOf = (measured) =>
  [({ personName }) => personName, ({ photo }) => photo.label].map((read) =>
    new Set(measured.map(read)).size === 1 ? read(measured[0]) : null,
  );

/** Gives `share(ids, { format, layout, dialect, coverFaces, personName, typed })`. */
export default function useShareMeasurements() {
  const { storage } = useApp();
  const dialogs = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const reviewCovers = useCoverReview();
  const mayShare = useDoubtCheck();
  const { sharePdf, shareCsv } = useReports();

  async function shareReport(measured, nameParts, coverFaces) {
    const photos = measured.map(({ photo }) => photo);
    const covers = coverFaces ? await reviewCovers(photos) : {};
    if (!covers) return;
    await sharePdf(nameParts, async ({ paper, embed }) =>
      measurementReport(measured, { sources: await embed(photos, covers), paper, decimals }),
    );
  }

  return async (ids, { format, layout, dialect, coverFaces, personName, typed }) => {
    const few = ids.length <= MOST_PAGES;
    if (format === "PDF" && !few) return dialogs.alert(tooManyPages(ids.length));
    if (!(await mayShare({ measurementIds: ids }))) return undefined;
    const words = { busy: `Making the ${format}`, failure: "Could not read the measurements" };
    const measured = few ? await dialogs.run(words, () => readMeasured(storage, ids)) : [];
    if (!measured) return undefined;

    const named = (contents) => [
      "Stanceline",
      ...(few && typed.length === 0 ? subjectOf(measured) : [personName]),
      contents,
      new Date(),
    ];
    if (format === "PDF") return shareReport(measured, named("report"), coverFaces);
    return shareCsv(named(layout), (work) =>
      measurementsCsv(storage, ids, { layout, dialect, decimals, typed, ...work }),
    );
  };
}
