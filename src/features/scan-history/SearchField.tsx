import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { COMPACT_FONT_SCALE, radius, spacing, TOUCH_TARGET, typography, useColors } from '@/theme';

const MAX_QUERY_LENGTH = 200;
const LABEL = 'Search text and codes';

export function SearchField(props: { value: string; onChange: (value: string) => void }) {
  const { value, onChange } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card style={[styles.field, isFocused && { borderColor: colors.accent }]}>
      <Icon name="search-outline" size={19} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: radius.button,
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
  },
  input: {
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    height: TOUCH_TARGET,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.sm,
  },
});
