import { useNavigation } from "@react-navigation/native";
import { curveTitle } from "../../movement/namings";
import { asShared, numberBeside } from "../../reports/identity";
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
  const navigation = useNavigation();
  const { choose, run } = useDialogs();
  const { paper, shareCsv } = useReports();
  const decimals = useSettings((settings) => settings.decimals);
  const dialect = useSettings((settings) => settings.csvDialect);

  return async function exportCurves() {
    const person =
      video.personId && (await run({ failure: "Could not export" }, () => storage.people.get(video.personId)));
    if (person === undefined) return;
    const format = await choose({ title: "Export curve", options: FORMATS });
    const shared = asShared(video, person);
    const subject = { video: shared, person, track, curves, decimals };
    const subtitle = curveTitle(curves[0].naming);
    const nameParts = ["Stanceline", numberBeside(shared.label, person), shared.label, subtitle, takenOn(video)];
    if (format === "csv") await shareCsv(nameParts, () => movementCsv({ ...subject, dialect }));
    if (format === "pdf")
      navigation.navigate("MovementReport", { html: movementReport(subject, paper), subtitle, nameParts });
  };
}
