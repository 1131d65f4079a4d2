import { useCallback } from "react";
import ReportPreview, { NoReport } from "../components/export/ReportPreview";
import measurementReport from "../reports/measurementReport";
import readMeasured, { inCommon } from "../reports/readMeasured";
import useSettings from "../state/useSettings";
import useStored from "../state/useStored";
import counted from "../utils/counted";

const TITLE = "Measurements";

export default function MeasurementReportScreen({ route }) {
  const { measurementIds: ids } = route.params;
  const decimals = useSettings((settings) => settings.decimals);
  const { data: measured, error, loading } = useStored((storage) => readMeasured(storage, ids), [ids]);
  const compose = useCallback((page) => measurementReport(measured, { ...page, decimals }), [measured, decimals]);
  if (!measured?.length) {
    return <NoReport title={TITLE} {...{ error, loading }} message="These measurements have been deleted." />;
  }

  const photos = measured.map(({ photo }) => photo);
  const { person, personName, label } = inCommon(measured);
  return (
    <ReportPreview
      title={TITLE}
      subtitle={counted(measured.length, "page")}
      {...{ compose, photos, person }}
      nameParts={["Stanceline", personName, label, "report", new Date()]}
    />
  );
}
