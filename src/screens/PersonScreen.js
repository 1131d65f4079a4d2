import PersonHistory from "../components/people/PersonHistory";
import ErrorState from "../components/ui/ErrorState";
import IconButton from "../components/ui/IconButton";
import Page from "../components/ui/Page";
import RepeatButton from "../components/visits/RepeatButton";
import usePerson from "../state/people/usePerson";
import usePersonMenu from "../state/people/usePersonMenu";
import { personSummary } from "../state/people/wording";
import { messageFor } from "../utils/errors";

export default function PersonScreen({ navigation, route }) {
  const { personId } = route.params;
  const { person, contents, visits, history, undated, error } = usePerson(personId);
  const openMenu = usePersonMenu(person, contents);

  if (!person) {
    const cause = error ? messageFor(error) : person === null && "They have been deleted.";
    return <Page scroll={false}>{cause && <ErrorState title="Could not open this person" message={cause} />}</Page>;
  }

  const opens = (screen, params) => () => navigation.navigate(screen, { personId, ...params });
  const actions = (
    <>
      {contents.measurementCount > 0 && (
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
      actions={actions}
      footer={<RepeatButton personId={personId} visits={visits} />}
    >
      <PersonHistory person={person} history={history} undated={undated} visits={visits} />
    </Page>
  );
}
