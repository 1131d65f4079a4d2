import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApp } from "../../state/AppContext";
import useKeyboardShown from "../../state/useKeyboardShown";
import { useHugeText } from "../../state/useTextScale";
import { space } from "../../theme";
import PersonPickerModal from "../people/PersonPickerModal";
import Chip from "../ui/Chip";
import IconButton from "../ui/IconButton";
import Pills from "../ui/Pills";
import SearchField from "../ui/SearchField";

const LISTS = [
  { value: "photo", label: "Photos" },
  { value: "video", label: "Videos" },
  { value: "image", label: "Measurement images" },
];

const ActiveFilter = (chip) => (
  <Chip tone="tinted" endIcon="close" aria-label={`${chip.label}, remove filter`} {...chip} />
);

/** The children are further tools, beside the search field. `onProgress` leads to the chosen person's page. */
export default function LibraryFilters({
  filter,
  person,
  types,
  undatedCount,
  searchable = true,
  onChange,
  onProgress,
  children,
}) {
  const { clientId } = useApp();
  const [choosing, setChoosing] = useState(false);
  const lists = LISTS.filter(({ value }) => !types || types.includes(value));
  // Over a keyboard, two rows of huge pills would leave a search no room for its results.
  const typing = useKeyboardShown();
  const crowded = useHugeText() && typing;
  const undatedChip = { icon: "calendar", label: `${undatedCount} without a date` };

  function choose(chosen) {
    setChoosing(false);
    onChange({ personId: chosen?.id });
  }

  return (
    <View style={styles.filters}>
      {lists.length > 1 && !crowded && (
        <Pills label="List" options={lists} value={filter.type} onChange={(type) => onChange({ type })} />
      )}
      {searchable && (
        <View style={styles.row}>
          <SearchField value={filter.search} onChange={(search) => onChange({ search })} style={styles.search} />
          {!clientId && (
            <IconButton
              label="Filter by person"
              icon="funnel-outline"
              tone={person ? "action" : "light"}
              onPress={() => setChoosing(true)}
            />
          )}
          {children}
        </View>
      )}
      {(person || undatedCount > 0) && (
        <View style={styles.chips}>
          {person && (
            <ActiveFilter
              icon="person"
              label={person.name}
              lines={1}
              style={onProgress && styles.name}
              onPress={() => choose(null)}
            />
          )}
          {person && onProgress && (
            <Chip tone="action" label="Progress" endIcon="chevron-forward" onPress={onProgress} />
          )}
          {filter.undated && <ActiveFilter {...undatedChip} onPress={() => onChange({ undated: false })} />}
          {!filter.undated && undatedCount > 0 && (
            <Chip
              {...undatedChip}
              tone="caution"
              endIcon="chevron-forward"
              onPress={() => onChange({ undated: true })}
            />
          )}
        </View>
      )}
      {choosing && (
        <PersonPickerModal
          visible
          title="Filter by person"
          noneLabel="Everyone"
          canCreate={false}
          selectedId={person?.id ?? null}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.s },
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  name: { maxWidth: "56%" },
  search: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.s, marginVertical: -space.s },
});
