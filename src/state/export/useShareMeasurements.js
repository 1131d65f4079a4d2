import { useNavigation } from "@react-navigation/native";
import { MOST_PAGES } from "../../reports/measurementReport";
import measurementsCsv from "../../reports/measurementsCsv";
import readMeasured, { inCommon } from "../../reports/readMeasured";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useSettings from "../useSettings";
import useDoubtCheck from "../visits/useDoubtCheck";
import useReports from "./useReports";

const tooManyPages = (count) => ({
  icon: "documents",
  title: "Too many for one PDF",
  message: `A PDF holds at most ${MOST_PAGES} measurements, and ${count} are selected. Select fewer, or choose CSV.`,
});

/** Gives `share(ids, { format, layout, dialect, personName, typed })`. A PDF goes to its preview. */
export default function useShareMeasurements() {
  const { storage } = useApp();
  const dialogs = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const navigation = useNavigation();
  const mayShare = useDoubtCheck();
  const { shareCsv } = useReports();

  return async (ids, { format, layout, dialect, personName, typed }) => {
    const few = ids.length <= MOST_PAGES;
    if (format === "PDF" && !few) return dialogs.alert(tooManyPages(ids.length));
    if (!(await mayShare({ measurementIds: ids }))) return undefined;
    if (format === "PDF") return navigation.navigate("MeasurementReport", { measurementIds: ids });

    const words = { busy: "Making the CSV", failure: "Could not read the measurements" };
    const measured = few ? await dialogs.run(words, () => readMeasured(storage, ids)) : [];
    if (!measured) return undefined;

    const common = few && typed.length === 0 ? inCommon(measured) : { personName };
    return shareCsv(["Stanceline", common.personName, common.label, layout, new Date()], (work) =>
      measurementsCsv(storage, ids, { layout, dialect, decimals, typed, ...work }),
    );
  };
}
