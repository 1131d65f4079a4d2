import { FlatList, StyleSheet } from "react-native";
import usePeople from "../../state/people/usePeople";
import { space } from "../../theme";
import EmptyState from "../ui/EmptyState";
import ErrorState from "../ui/ErrorState";
import SearchField from "../ui/SearchField";
import PersonCard from "./PersonCard";

export default function PeopleList({ onPress }) {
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

const styles = StyleSheet.create({
  search: { marginHorizontal: space.l, marginTop: space.xs, marginBottom: space.m },
  list: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l },
});
