import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters, truncateText } from '@/domain/text';
import { BUTTON_HEIGHT, radius, spacing, typography, useColors } from '@/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. The native limit counts UTF-16 units and would split an emoji. */
  maximumLength: number;
  errorMessage?: string;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    value: committedValue,
    onChangeText,
    maximumLength,
    errorMessage,
    style,
    ...rest
  } = props;
  const colors = useColors();
  useAnnouncement(errorMessage);
  // In a sheet, `value` arrives one commit after the keystroke. `TextInput` would restore the
  // previous text in between, which moves the cursor and ends an input method's composition.
  const [edit, setEdit] = useState<{ baseValue: string; text: string } | null>(null);
  if (edit && edit.baseValue !== committedValue) setEdit(null);
  const value = edit?.text ?? committedValue;
  const characterCount = countCharacters(value);

  const changeText = (text: string) => {
    // Typing into a full field must not push the end of the existing text out.
    const isInsertionIntoFullField = characterCount >= maximumLength && text.length > value.length;
    const isReplacement = !text.startsWith(value[0]) && !text.endsWith(value.slice(-1));
    if (isInsertionIntoFullField && !isReplacement) return;
    const truncatedText = truncateText(text, maximumLength);
    setEdit({ baseValue: committedValue, text: truncatedText });
    onChangeText(truncatedText);
  };

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
        <Text
          variant="secondary"
          color={characterCount >= maximumLength ? 'accent' : 'secondaryText'}
          isTabular
        >
          {characterCount}/{maximumLength}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={2}
        returnKeyType="done"
        {...rest}
        value={value}
        onChangeText={changeText}
        style={[
          styles.input,
          {
            backgroundColor: colors.inset,
            borderColor: errorMessage ? colors.accent : colors.border,
            color: colors.text,
          },
          style,
        ]}
      />
      {errorMessage ? (
        <Text variant="secondary" color="accent" role="alert">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    borderRadius: radius.button,
    borderWidth: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: BUTTON_HEIGHT,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: spacing.md,
  },
});
