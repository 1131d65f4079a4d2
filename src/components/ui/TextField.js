import { StyleSheet, TextInput, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, radius, scaled, space, type } from "../../theme";
import Text from "./Text";

export default function TextField({ label, error, multiline, style, ...rest }) {
  const fontSize = type.subtitle.fontSize * useTextScale();
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="small">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        multiline={multiline}
        allowFontScaling={false}
        placeholderTextColor={colors.muted}
        style={[styles.input, { fontSize }, multiline && styles.multiline, error && styles.invalid]}
        {...rest}
      />
      {error ? (
        <Text role="alert" variant="caption" color={colors.dangerText}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: scaled(46),
    padding: space.m,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
    color: colors.ink,
    fontFamily: type.body.fontFamily,
  },
  multiline: { height: scaled(120), textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
});
