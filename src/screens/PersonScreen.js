import { useState } from "react";
import { StyleSheet } from "react-native";
import DateModal from "../components/library/DateModal";
import PersonHistory from "../components/people/PersonHistory";
import RecordNumberModal from "../components/people/RecordNumberModal";
import ActionRow from "../components/ui/ActionRow";
import Button from "../components/ui/Button";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import Page from "../components/ui/Page";
import RepeatButton from "../components/visits/RepeatButton";
import { useApp } from "../state/AppContext";
import usePerson from "../state/people/usePerson";
import usePersonMenu from "../state/people/usePersonMenu";
import { personSummary } from "../state/people/wording";
import useDialogs from "../state/useDialogs";
import { space } from "../theme";
import { messageFor } from "../utils/errors";
import { nextVisitLabel } from "../visits/plan";

function ConsentModal({ person: { id, consentAt }, onClose }) {
  const { people } = useApp().storage;
  const dialogs = useDialogs();
  const save = (date) => people.update(id, { consentAt: date });
  const remove = () => dialogs.run({ failure: "Could not remove the date" }, () => save(null).then(onClose));
  return (
    <DateModal
      title="Consent date"
      message="When they agreed to photos being taken and kept."
      value={consentAt ?? new Date()}
      save={save}
      onClose={onClose}
    >
      {consentAt && <Button size="compact" tone="plainDanger" label="Remove the date" onPress={remove} />}
    </DateModal>
  );
}

const EDITORS = { recordNumber: RecordNumberModal, consentAt: ConsentModal };

export default function PersonScreen({ navigation, route }) {
  const { personId } = route.params;
  const { error, ...records } = usePerson(personId);
  const { person, contents, visits } = records;
  const { clientId } = useApp();
  const [edited, setEdited] = useState(null);
  const openMenu = usePersonMenu(person, contents, setEdited);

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
      <IconButton label="More" icon="ellipsis-horizontal" onPress={openMenu} />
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
  const Editor = EDITORS[edited];
  return (
    <Page
      scroll={false}
      title={person.name}
      subtitle={personSummary({ ...person, ...contents })}
      actions={!clientId && actions}
      footer={footer}
    >
      <PersonHistory {...records} />
      {Editor && <Editor person={person} onClose={() => setEdited(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  snug: { paddingHorizontal: space.xs },
});
