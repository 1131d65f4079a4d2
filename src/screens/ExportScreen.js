import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import Checklist, { NothingToExport } from "../components/export/Checklist";
import LibraryFilters from "../components/library/LibraryFilters";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import EmptyState from "../components/ui/EmptyState";
import HintWithAction from "../components/ui/HintWithAction";
import Page from "../components/ui/Page";
import Pills from "../components/ui/Pills";
import SwitchRow from "../components/ui/SwitchRow";
import TextScaleLimit from "../components/ui/TextScaleLimit";
import { sharedName } from "../reports/identity";
import useExportChoices from "../state/export/useExportChoices";
import useShareMeasurements from "../state/export/useShareMeasurements";
import useKeyboardShown from "../state/useKeyboardShown";
import { radius, space, TARGET, textScales } from "../theme";
import counted from "../utils/counted";

const FORMATS = ["PDF", "CSV"].map((value) => ({ value, label: value }));
const ACTIONS = {
  PDF: { label: "Preview PDF", icon: "document-text-outline" },
  CSV: { label: "Share CSV", icon: "share-outline" },
};
const LAYOUTS = [
  { value: "points", label: "Row per point" },
  { value: "angles", label: "Row per angle" },
];
const MOST_FOR_DETAILS = 0.28;

const Option = (props) => (
  <Card rows style={styles.card}>
    <SwitchRow style={styles.row} {...props} />
  </Card>
);

function CsvOptions({ layout, dialect, offersDialect, withTyped, typedCount, onChange }) {
  const sets = (key) => (value) => onChange({ [key]: value });
  return (
    <>
      <Pills label="Layout" options={LAYOUTS} value={layout} onChange={sets("layout")} />
      {typedCount > 0 && (
        <Option title={counted(typedCount, "goniometer reading")} value={withTyped} onChange={sets("withTyped")} />
      )}
      {offersDialect && (
        <Option
          title="Decimal commas"
          subtitle="12,5 and ; between columns"
          value={dialect === "semicolon"}
          onChange={(on) => onChange({ dialect: on ? "semicolon" : "comma" })}
        />
      )}
    </>
  );
}

/** Scrolls rather than take the list's room, as large text on a small phone would. */
function FooterDetails({ children }) {
  const maxHeight = useWindowDimensions().height * MOST_FOR_DETAILS;
  return (
    <ScrollView persistentScrollbar bounces={false} style={{ maxHeight }} contentContainerStyle={styles.details}>
      <TextScaleLimit most={textScales.bar}>{children}</TextScaleLimit>
    </ScrollView>
  );
}

/** Its params: `measurementIds` to list alone and tick, a `personId` to filter by, and a CSV `layout` to open on. */
export default function ExportScreen({ route }) {
  const choices = useExportChoices(route.params);
  const { filter, person, listed, total, ticked, hiddenCount, options, error, setFilter, typed = [] } = choices;
  const share = useShareMeasurements();
  // On a small phone, the options and the keyboard together would leave the list no room.
  const typing = useKeyboardShown();
  const offersCsvOptions = options.format === "CSV" && !typing;
  const any = listed?.length > 0;
  const sharedTyped = options.format === "CSV" && options.withTyped ? typed : [];
  const onlyTyped = !any && !filter.search && typed.length > 0;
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
  const footer = (any || hiddenCount + typed.length > 0) && (
    <>
      {(hiddenCount > 0 || offersCsvOptions) && (
        <FooterDetails>
          {hiddenCount > 0 && (
            <HintWithAction label="Show the whole list" icon="eye-outline" onPress={showAll}>
              {`Also in the file: ${counted(hiddenCount, "ticked measurement")} that this list hides.`}
            </HintWithAction>
          )}
          {offersCsvOptions && <CsvOptions {...options} typedCount={typed.length} onChange={choices.setOptions} />}
        </FooterDetails>
      )}
      {/* Last, so that it stays under the finger as the others come and go. */}
      {!typing && (
        <Pills
          label="Format"
          options={FORMATS}
          value={options.format}
          onChange={(format) => choices.setOptions({ format })}
        />
      )}
      <Button
        {...ACTIONS[options.format]}
        disabled={ticked.size + sharedTyped.length === 0 || choices.loading}
        onPress={() =>
          share([...ticked.keys()], {
            ...options,
            typed: sharedTyped,
            personName: hiddenCount === 0 ? sharedName(person) : null,
          })
        }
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
      {onlyTyped && <EmptyState icon="keypad" title="Only goniometer readings" message="They can be shared as CSV." />}
      {!any && !onlyTyped && (listed || error) && <NothingToExport error={error} onShowAll={filtered && showAll} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.s },
  card: { borderRadius: radius.pill },
  row: { minHeight: TARGET, paddingVertical: 0 },
});
