import { useCallback } from "react";
import ReportPreview, { NoReport } from "../components/export/ReportPreview";
import { sharedName } from "../reports/identity";
import readContents from "../reports/visit/readContents";
import visitReport from "../reports/visit/visitReport";
import useSettings from "../state/useSettings";
import useStored from "../state/useStored";
import useMeasuring from "../state/visits/useMeasuring";
import useReviewActions from "../state/visits/useReviewActions";
import { formatDate } from "../utils/dates";

const TITLE = "Visit report";

function VisitReport({ contents, decimals }) {
  const { visit, person, views } = contents;
  const { editNote } = useReviewActions({ visit });
  const photos = views.map(({ photo }) => photo);
  const analyzing = photos.some(useMeasuring(visit));
  const compose = useCallback((page) => visitReport(contents, { ...page, decimals }), [contents, decimals]);
  return (
    <ReportPreview
      title={TITLE}
      subtitle={[formatDate(visit.startedAt), person?.name].filter(Boolean).join(" · ")}
      {...{ compose, photos, person }}
      mediaIds={photos.map(({ id }) => id)}
      nameParts={["Stanceline", sharedName(person), "visit", new Date(visit.startedAt)]}
      edits={[{ label: "Note", icon: "create-outline", onPress: editNote }]}
      waiting={analyzing && "Waiting for the last photos to be analyzed."}
    />
  );
}

export default function VisitReportScreen({ route }) {
  const { visitId } = route.params;
  const decimals = useSettings((settings) => settings.decimals);
  const { data, error, loading } = useStored(
    (storage) => readContents(storage, visitId, decimals),
    [visitId, decimals],
  );
  if (data?.views.length > 0 || data?.summary) return <VisitReport contents={data} decimals={decimals} />;
  return <NoReport title={TITLE} {...{ error, loading }} message="Go back and take at least one photo." />;
}
