import EmptyState from "../components/ui/EmptyState";
import Page from "../components/ui/Page";

export default function LibraryScreen() {
  return (
    <Page title="Library" back={false} scroll={false}>
      <EmptyState icon="body" title="No records yet" message="Take or import a photo to measure its angles." />
    </Page>
  );
}
