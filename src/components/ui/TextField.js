import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, radius, scaled, space, type } from "../../theme";
import { Revealed } from "./Dialog";
import Text from "./Text";

/**
 * The bare input of every field. It holds what was typed itself, and takes `value` only when that changes: a dialog's
 * props arrive one commit late, and React Native would meanwhile write the old text back over each keystroke.
 */
export function Input({ value, onChangeText, style, ...rest }) {
  const fontSize = type.subtitle.fontSize * useTextScale();
  const [{ given, text }, setHeld] = useState({ given: value, text: value });
  if (value !== given) setHeld({ given: value, text: value });

  function change(typed) {
    setHeld({ given: value, text: typed });
    onChangeText(typed);
  }

  return (
    <TextInput
      value={text}
      onChangeText={change}
      allowFontScaling={false}
      placeholderTextColor={colors.muted}
      style={[styles.words, { fontSize }, style]}
      {...rest}
    />
  );
}

/** Why a form was refused. */
export const FieldError = ({ children }) => (
  <Revealed key={children}>
    <Text role="alert" variant="caption" color={colors.dangerText}>
      {children}
    </Text>
  </Revealed>
);

/** A `hint` says what the field takes, until there is an `error`. */
export default function TextField({ label, hint, error, multiline, style, ...rest }) {
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="small">
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        multiline={multiline}
        style={[styles.input, multiline && styles.multiline, error && styles.invalid]}
        {...rest}
      />
      {error ? <FieldError>{error}</FieldError> : hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { color: colors.ink, fontFamily: type.body.fontFamily },
  field: { gap: space.xs },
  input: {
    minHeight: scaled(46),
    padding: space.m,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  multiline: { height: scaled(120), textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
});
