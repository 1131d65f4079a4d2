import { StyleSheet, View } from "react-native";
import { useHugeText } from "../../state/useTextScale";
import { colors, radius, space, TARGET } from "../../theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import { Input } from "./TextField";

export default function SearchField({ label = "Search", value, onChange, style }) {
  // A placeholder cannot wrap.
  const placeholder = useHugeText() ? "Search" : label;
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color={colors.muted} />
      <Input
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          label="Clear search"
          icon="close-circle"
          tone="plain"
          color={colors.muted}
          onPress={() => onChange("")}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.s,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
