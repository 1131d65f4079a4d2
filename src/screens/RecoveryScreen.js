import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import Page from "../components/ui/Page";
import useRecovery from "../state/backup/useRecovery";
import { colors } from "../theme";
import { messageFor } from "../utils/errors";

const KEPT = "Nothing has been deleted: your photos and videos are still on this device.";

const CAUSES = {
  databaseNewer: "They were saved by a newer version of Stanceline. Update the app to open them.",
  databaseMissing: "The list that holds your people, labels and measurements is missing.",
  databaseDamaged: "The list that holds your people, labels and measurements is damaged.",
};

/** Shown in place of the app when its records cannot be opened. */
export default function RecoveryScreen({ onRestart }) {
  const { error, saveFiles, rebuild } = useRecovery(onRestart);
  return (
    <Page title="Stanceline" back={false} scroll={false}>
      <EmptyState
        icon="medkit"
        color={colors.caution}
        title="Your records could not be opened"
        message={`${CAUSES[error.code] ?? messageFor(error)} ${KEPT}`}
      >
        <Button label="Save my files" icon="archive-outline" onPress={saveFiles} />
        <Button label="Try again" tone="neutral" onPress={onRestart} />
        {rebuild && <Button label="Rebuild the Library" tone="plain" onPress={rebuild} />}
      </EmptyState>
    </Page>
  );
}
