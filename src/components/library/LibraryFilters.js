import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../../theme";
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

export default function LibraryFilters({ filter, person, types, searchable = true, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const lists = LISTS.filter(({ value }) => !types || types.includes(value));

  function choose(chosen) {
    setChoosing(false);
    onChange({ personId: chosen?.id });
  }

  return (
    <View style={styles.filters}>
      {lists.length > 1 && (
        <Pills label="List" options={lists} value={filter.type} onChange={(type) => onChange({ type })} />
      )}
      {searchable && (
        <View style={styles.row}>
          <SearchField value={filter.search} onChange={(search) => onChange({ search })} style={styles.search} />
          <IconButton
            label="Filter by person"
            icon="funnel-outline"
            tone={person ? "action" : "light"}
            onPress={() => setChoosing(true)}
            style={styles.square}
          />
        </View>
      )}
      {person && (
        <Chip
          tone="tinted"
          icon="person"
          endIcon="close"
          label={person.name}
          aria-label={`${person.name}, remove filter`}
          onPress={() => choose(null)}
          style={styles.chip}
        />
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
  search: { flex: 1 },
  square: { borderRadius: radius.field },
  chip: { alignSelf: "flex-start", marginVertical: -space.s },
});
