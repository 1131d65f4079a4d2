import { StyleSheet, TextInput, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, radius, space, TARGET, type } from "../../theme";
import Icon from "./Icon";
import IconButton from "./IconButton";

export default function SearchField({ label = "Search", value, onChange, style }) {
  const fontSize = type.subtitle.fontSize * useTextScale();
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
        allowFontScaling={false}
        style={[styles.input, { fontSize }]}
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
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
