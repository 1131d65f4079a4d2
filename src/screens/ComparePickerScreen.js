import { useLayoutEffect } from "react";
import EmptyList from "../components/library/EmptyList";
import LibraryFilters from "../components/library/LibraryFilters";
import RecordGrid from "../components/library/RecordGrid";
import Page from "../components/ui/Page";
import useImport from "../state/library/useImport";
import useLibrary from "../state/library/useLibrary";

const TYPES = ["photo", "image"];

/** Fills one `side` of Compare. It opens on the records of the person in the other slot. */
export default function ComparePickerScreen({ navigation, route }) {
  const { side, personId } = route.params;
  const { filter, person, listIsEmpty, setFilter } = useLibrary();
  const { importMedia } = useImport();

  useLayoutEffect(() => {
    if (personId) setFilter({ personId });
  }, [personId, setFilter]);

  function choose({ id, type }) {
    if (navigation.isFocused()) navigation.popTo("Compare", { [side]: { id, type } }, { merge: true });
  }

  async function importAndChoose() {
    const record = await importMedia({ photosOnly: true, open: false });
    if (record) choose(record);
  }

  const empty = listIsEmpty !== undefined && (
    <EmptyList
      type={filter.type}
      filtered={!listIsEmpty}
      actions={[{ label: "Import", icon: "images", tone: "action", onPress: importAndChoose }]}
      onShowAll={() => setFilter({ personId: undefined, search: "" })}
    />
  );

  return (
    <Page wide scroll={false} title={`Choose ${side} photo`}>
      <LibraryFilters types={TYPES} filter={filter} person={person} onChange={setFilter} />
      <RecordGrid filter={filter} empty={empty} onPress={choose} onMenu={choose} />
    </Page>
  );
}
