import { curveTitle } from "../../movement/namings";
import movementCsv from "../../reports/movementCsv";
import movementReport from "../../reports/movementReport";
import { takenOn } from "../../utils/dates";
import { useApp } from "../AppContext";
import useReports from "../export/useReports";
import useDialogs from "../useDialogs";
import useSettings from "../useSettings";

const FORMATS = [
  { value: "pdf", title: "PDF", subtitle: "The curve and its repetitions on a page", icon: "document-text" },
  { value: "csv", title: "CSV", subtitle: "Every point of the curve, for a spreadsheet", icon: "grid" },
];

export default function useExportCurves(video, { track, curves }) {
  const { storage } = useApp();
  const { choose } = useDialogs();
  const { sharePdf, shareCsv } = useReports();
  const decimals = useSettings((settings) => settings.decimals);
  const dialect = useSettings((settings) => settings.csvDialect);

  return async function exportCurves() {
    const format = await choose({ title: "Export curve", options: FORMATS });
    const subject = { video, track, curves, decimals };
    const name = ["Stanceline", video.label, curveTitle(curves[0].naming), takenOn(video)];
    if (format === "csv") await shareCsv(name, () => movementCsv({ ...subject, dialect }));
    if (format === "pdf") {
      await sharePdf(name, async ({ paper }) => {
        const person = video.personId && (await storage.people.get(video.personId));
        return movementReport({ ...subject, person }, paper);
      });
    }
  };
}
