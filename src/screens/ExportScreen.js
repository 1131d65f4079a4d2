import Checklist from "../components/export/Checklist";
import ExportOptions from "../components/export/ExportOptions";
import NothingToExport from "../components/export/NothingToExport";
import LibraryFilters from "../components/library/LibraryFilters";
import Button from "../components/ui/Button";
import Page from "../components/ui/Page";
import useExportChoices, { idsOf } from "../state/export/useExportChoices";
import useShareMeasurements from "../state/export/useShareMeasurements";

export default function ExportScreen({ route }) {
  const choices = useExportChoices(route.params);
  const { filter, person, listed, total, chosen, options, error, setFilter, toggle } = choices;
  const share = useShareMeasurements();
  const any = listed?.length > 0;
  const filtered = Boolean(filter.personId || filter.search);

  const selectAll = any && (
    <Button
      label={chosen.length === total ? "Select none" : "Select all"}
      size="compact"
      tone="plain"
      onPress={choices.toggleAll}
    />
  );
  const footer = any && (
    <>
      <ExportOptions {...options} onChange={choices.setOptions} />
      <Button
        label={`Share ${options.format}`}
        icon="share-outline"
        disabled={chosen.length === 0 || choices.loading}
        onPress={() => share(idsOf(chosen), { ...options, person })}
      />
    </>
  );

  return (
    <Page
      title="Export"
      subtitle={any && `${chosen.length} of ${total} selected`}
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
          selected={choices.selected}
          onToggle={toggle}
          onEndReached={listed.length < total ? choices.listMore : undefined}
        />
      )}
      {!any && (listed || error) && (
        <NothingToExport error={error} onShowAll={filtered && (() => setFilter({ personId: undefined, search: "" }))} />
      )}
    </Page>
  );
}
