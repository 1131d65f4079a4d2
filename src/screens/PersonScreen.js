import PersonHistory from "../components/people/PersonHistory";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import Page from "../components/ui/Page";
import RepeatButton from "../components/visits/RepeatButton";
import { useApp } from "../state/AppContext";
import usePerson from "../state/people/usePerson";
import usePersonMenu from "../state/people/usePersonMenu";
import { personSummary } from "../state/people/wording";
import { messageFor } from "../utils/errors";

export default function PersonScreen({ navigation, route }) {
  const { personId } = route.params;
  const { error, ...records } = usePerson(personId);
  const { person, contents, visits } = records;
  const { clientId } = useApp();
  const openMenu = usePersonMenu(person, contents);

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
  return (
    <Page
      scroll={false}
      title={person.name}
      subtitle={personSummary(contents)}
      actions={!clientId && actions}
      footer={!clientId && <RepeatButton personId={personId} visits={visits} />}
    >
      <PersonHistory {...records} />
    </Page>
  );
}
