import { useLayoutEffect } from "react";
import { useApp } from "../../state/AppContext";
import useImport from "../../state/library/useImport";
import useLibrary, { UNFILTERED } from "../../state/library/useLibrary";
import IconButton from "../ui/IconButton";
import Page from "../ui/Page";
import EmptyList from "./EmptyList";
import LibraryFilters from "./LibraryFilters";
import RecordGrid from "./RecordGrid";

/** A page for choosing one record of the given `types`. It opens on the records of `personId`, if there is one. */
export default function RecordPicker({ title, types, personId, onChoose }) {
  const { filter, person, listIsEmpty, setFilter } = useLibrary(types[0]);
  const { importMedia } = useImport();
  const { clientId } = useApp();

  useLayoutEffect(() => {
    if (personId) setFilter({ personId });
  }, [personId, setFilter]);

  async function importAndChoose() {
    const record = await importMedia({
      fields: { personId: filter.personId },
      photosOnly: filter.type !== "video",
      open: false,
    });
    if (types.includes(record?.type)) onChoose(record);
  }

  const empty = listIsEmpty !== undefined && (
    <EmptyList
      type={filter.type}
      filtered={!listIsEmpty}
      actions={clientId ? [] : [{ label: "Import", icon: "images", tone: "action", onPress: importAndChoose }]}
      onShowAll={() => setFilter(UNFILTERED)}
    />
  );

  return (
    <Page
      wide
      scroll={false}
      title={title}
      actions={
        !clientId &&
        listIsEmpty === false && <IconButton label="Import" icon="images-outline" onPress={importAndChoose} />
      }
    >
      <LibraryFilters types={types} filter={filter} person={person} searchable={!listIsEmpty} onChange={setFilter} />
      <RecordGrid filter={filter} empty={empty} onPress={onChoose} onMenu={onChoose} />
    </Page>
  );
}
