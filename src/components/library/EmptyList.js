import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

const FIRST_STEPS = {
  photo: {
    icon: "body",
    message:
      "Take or import a photo, then tap three points on it to measure an angle. Everything stays on this device.",
  },
  video: { icon: "videocam", message: "Record or import a video to measure one frame or follow a movement." },
  image: {
    icon: "analytics",
    message: "Measure a photo and tap Save image to keep it here with its lines and angles.",
  },
};

/** `actions` are the Button props of the ways to add a record. The children go under them. */
export default function EmptyList({ type, filtered, actions, onShowAll, children }) {
  if (filtered) {
    return (
      <EmptyState
        icon="search"
        title="Nothing found"
        message="No record in this list matches. Search looks at names, labels and notes."
      >
        <Button label="Show all records" tone="neutral" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="No records yet" {...FIRST_STEPS[type]}>
      <ActionRow>
        {actions.map((action) => (
          <Button key={action.label} tone="neutral" {...action} />
        ))}
      </ActionRow>
      {children}
    </EmptyState>
  );
}
