import { StyleSheet, TextInput, View } from "react-native";
import { colors, radius, space, TARGET, type } from "../../theme";
import Icon from "./Icon";
import IconButton from "./IconButton";

export default function SearchField({ label = "Search", value, onChange, style }) {
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color={colors.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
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
    color: colors.ink,
    fontFamily: type.body.fontFamily,
    fontSize: type.subtitle.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
