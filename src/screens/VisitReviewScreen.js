import EmptyState from "../components/ui/EmptyState";
import Page from "../components/ui/Page";
import VisitReview from "../components/visits/VisitReview";
import { useApp } from "../state/AppContext";
import useStored from "../state/useStored";
import { readReview } from "../state/visits/readVisit";
import { messageFor } from "../utils/errors";

export default function VisitReviewScreen({ route }) {
  const { visitId } = route.params;
  const { readAhead } = useApp().stores.analysis.getState();
  const { data, error, loading } = useStored(
    async (storage) => readReview(storage, visitId, await readAhead.take(visitId)),
    [visitId],
  );
  if (data) return <VisitReview key={visitId} {...data} />;
  return (
    <Page title="Visit review" scroll={false}>
      {!loading && (
        <EmptyState
          icon="alert-circle-outline"
          title={error ? "Could not open the visit" : "This visit was deleted"}
          message={error ? messageFor(error) : "Go back to choose another."}
        />
      )}
    </Page>
  );
}
