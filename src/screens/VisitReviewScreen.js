import EmptyState from "../components/ui/EmptyState";
import Page from "../components/ui/Page";
import VisitReview from "../components/visits/VisitReview";
import useStored from "../state/useStored";
import { readReview } from "../state/visits/readVisit";
import { messageFor } from "../utils/errors";

export default function VisitReviewScreen({ route }) {
  const { visitId } = route.params;
  const { data, error, loading } = useStored((storage) => readReview(storage, visitId), [visitId]);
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
