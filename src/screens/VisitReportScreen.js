import VisitReport from "../components/export/VisitReport";
import EmptyState from "../components/ui/EmptyState";
import Page from "../components/ui/Page";
import readContents from "../reports/visit/readContents";
import useSettings from "../state/useSettings";
import useStored from "../state/useStored";
import { messageFor } from "../utils/errors";

export default function VisitReportScreen({ route }) {
  const { visitId } = route.params;
  const decimals = useSettings((settings) => settings.decimals);
  const { data, error, loading } = useStored(
    (storage) => readContents(storage, visitId, decimals),
    [visitId, decimals],
  );
  if (data?.views.length > 0) return <VisitReport contents={data} decimals={decimals} />;
  const words = error
    ? { icon: "alert-circle-outline", title: "Could not read the visit", message: messageFor(error) }
    : { icon: "document-text-outline", title: "Nothing to report", message: "Go back and take at least one view." };
  return (
    <Page title="Visit report" scroll={false}>
      {!loading && <EmptyState {...words} />}
    </Page>
  );
}
