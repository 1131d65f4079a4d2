import Checklist from "../components/export/Checklist";
import ExportOptions from "../components/export/ExportOptions";
import NothingToExport from "../components/export/NothingToExport";
import LibraryFilters from "../components/library/LibraryFilters";
import Button from "../components/ui/Button";
import HintWithAction from "../components/ui/HintWithAction";
import Page from "../components/ui/Page";
import useExportChoices from "../state/export/useExportChoices";
import useShareMeasurements from "../state/export/useShareMeasurements";
import useKeyboardShown from "../state/useKeyboardShown";
import counted from "../utils/counted";

/** Its params: `measurementIds` to list alone and tick, a `personId` to filter by, and a CSV `layout` to open on. */
export default function ExportScreen({ route }) {
  const choices = useExportChoices(route.params);
  const { filter, person, listed, total, ticked, hiddenCount, options, error, setFilter } = choices;
  const share = useShareMeasurements();
  // On a small phone, the options and the keyboard together would leave the list no room.
  const typing = useKeyboardShown();
  const any = listed?.length > 0;
  const filtered = Boolean(filter.personId || filter.search);
  const showAll = () => setFilter({ personId: undefined, search: "" });

  const selectAll = any && (
    <Button
      label={ticked.size - hiddenCount === total ? "Select none" : "Select all"}
      size="compact"
      tone="plain"
      onPress={choices.toggleAll}
    />
  );
  const footer = (any || hiddenCount > 0) && (
    <>
      {hiddenCount > 0 && (
        <HintWithAction label="Show the whole list" icon="eye-outline" onPress={showAll}>
          {`Also in the file: ${counted(hiddenCount, "ticked measurement")} that this list hides.`}
        </HintWithAction>
      )}
      {!typing && <ExportOptions {...options} onChange={choices.setOptions} />}
      <Button
        label={`Share ${options.format}`}
        icon="share-outline"
        disabled={ticked.size === 0 || choices.loading}
        onPress={() => share([...ticked.keys()], { ...options, personName: hiddenCount === 0 ? person?.name : null })}
      />
    </>
  );

  return (
    <Page
      title="Export"
      subtitle={hiddenCount > 0 ? `${ticked.size} selected` : any && `${ticked.size} of ${total} selected`}
      scroll={false}
      actions={selectAll}
      footer={footer}
    >
      {!filter.ids && listed && (any || filtered || choices.loading) && (
        <LibraryFilters types={[]} filter={filter} person={person} onChange={setFilter} />
      )}
      {any && (
        <Checklist
          key={choices.listKey}
          listed={listed}
          ticked={ticked}
          onToggle={choices.toggle}
          onEndReached={listed.length < total ? choices.listMore : undefined}
        />
      )}
      {!any && (listed || error) && <NothingToExport error={error} onShowAll={filtered && showAll} />}
    </Page>
  );
}
