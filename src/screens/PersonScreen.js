import { StyleSheet } from "react-native";
import PersonHistory from "../components/people/PersonHistory";
import PersonMenu from "../components/people/PersonMenu";
import ActionRow from "../components/ui/ActionRow";
import Button from "../components/ui/Button";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import Page from "../components/ui/Page";
import RepeatButton from "../components/visits/RepeatButton";
import { useApp } from "../state/AppContext";
import usePerson from "../state/people/usePerson";
import { personSummary } from "../state/people/wording";
import { space } from "../theme";
import { messageFor } from "../utils/errors";
import { nextVisitLabel } from "../visits/plan";

export default function PersonScreen({ navigation, route }) {
  const { personId } = route.params;
  const { error, ...records } = usePerson(personId);
  const { person, contents, visits } = records;
  const { clientId } = useApp();

  if (!person) {
    const cause = error ? messageFor(error) : person === null && "They have been deleted.";
    return <Page scroll={false}>{cause && <ErrorState title="Could not open this person" message={cause} />}</Page>;
  }

  const opens = (screen, params) => () => navigation.navigate(screen, { personId, ...params });
  const actions = (
    <>
      {contents.measurementCount + contents.typedCount > 0 && (
        <IconButton label="Export" icon="share-outline" onPress={opens("Export", { layout: "angles" })} />
      )}
      <PersonMenu person={person} contents={contents} />
    </>
  );
  const hasRecords = contents.photoCount > 0 || records.history.length > 0;
  const footer = (
    <ActionRow>
      {hasRecords && (
        <Button tone="neutral" label="Progress report" onPress={opens("ProgressReport")} style={styles.snug} />
      )}
      {!clientId && (
        <RepeatButton label={nextVisitLabel(visits[0])} personId={personId} visits={visits} style={styles.snug} />
      )}
    </ActionRow>
  );
  return (
    <Page
      scroll={false}
      title={person.name}
      subtitle={personSummary({ ...person, ...contents })}
      actions={!clientId && actions}
      footer={footer}
    >
      <PersonHistory {...records} />
    </Page>
  );
}

const styles = StyleSheet.create({
  snug: { paddingHorizontal: space.xs },
});
