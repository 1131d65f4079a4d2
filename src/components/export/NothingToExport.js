import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import ErrorState from "../ui/ErrorState";

/** In place of the checklist: an `error`, a filter that hides everything (`onShowAll`), or no measurements at all. */
export default function NothingToExport({ error, onShowAll }) {
  if (error) {
    const title = "Could not read the measurements";
    return <ErrorState title={title} error={error} />;
  }
  if (onShowAll) {
    return (
      <EmptyState icon="search" title="No measurements found" message="Search looks at names, labels and notes.">
        <Button label="Show all" tone="neutral" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="share-outline"
      title="No measurements yet"
      message="Open a photo, measure an angle and save it. You can then share it from here as a PDF or CSV."
    />
  );
}
