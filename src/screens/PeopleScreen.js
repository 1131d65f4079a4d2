import { FlatList, StyleSheet } from "react-native";
import PersonCard from "../components/people/PersonCard";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import ErrorState from "../components/ui/ErrorState";
import Page from "../components/ui/Page";
import SearchField from "../components/ui/SearchField";
import { useApp } from "../state/AppContext";
import usePeople from "../state/people/usePeople";
import usePersonActions from "../state/people/usePersonActions";
import { space } from "../theme";

function PeopleList({ onPress }) {
  const { people, isEveryone, error, search, setSearch } = usePeople();
  if (error) {
    return <ErrorState title="Could not read the people" error={error} />;
  }
  if (!people) return null;
  if (isEveryone && people.length === 0) {
    return (
      <EmptyState
        icon="people"
        title="No people yet"
        message="Add a client, or yourself, to keep their photos together and chart their angles over time."
      />
    );
  }
  return (
    <>
      <SearchField label="Search people" value={search} onChange={setSearch} style={styles.search} />
      <FlatList
        data={people}
        renderItem={({ item }) => <PersonCard person={item} onPress={() => onPress(item)} />}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState icon="search" title="Nobody found" message="Try another part of a name or note." />
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

export default function PeopleScreen({ navigation }) {
  const { storage, stores } = useApp();
  const actions = usePersonActions();
  const open = (person) => person && navigation.navigate("Person", { personId: person.id });

  async function add() {
    const person = await actions.add();
    open(person);
    if (person && (await storage.people.count()) > 1) await stores.lock.getState().offer();
  }

  return (
    <Page title="People" scroll={false} footer={<Button label="Add person" icon="person-add" onPress={add} />}>
      <PeopleList onPress={open} />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.l, marginTop: space.xs, marginBottom: space.m },
  list: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l },
});
