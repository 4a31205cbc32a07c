import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { isPageBusy, type ScanPage } from '@/domain/documents/page';
import { spacing, typography, useColors } from '@/theme';

import { PageNotice } from './PageNotice';
import type { TextDrafts } from './useTextDrafts';

interface PageTextProps {
  page: ScanPage;
  pageNumber: number;
  drafts: TextDrafts;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

export function PageText({ page, pageNumber, drafts, isEditing, onEditingChange }: PageTextProps) {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const heading = `Text on page ${pageNumber}`;
  const isBusy = isPageBusy(page);

  function finishEditing() {
    inputRef.current?.blur();
    onEditingChange(false);
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="section" role="heading" isCompact style={styles.heading}>
          {heading}
        </Text>
        {isEditing && <Button label="Done" variant="plain" size="small" onPress={finishEditing} />}
        {!isEditing && !isBusy && (
          <Text variant="secondary" color="secondaryText" isCompact>
            {drafts.isEdited(page) ? 'Edited' : 'Tap to edit'}
          </Text>
        )}
      </View>
      {!isEditing && <PageNotice page={page} drafts={drafts} />}
      <Card style={[styles.card, isEditing && { borderColor: colors.accent }]}>
        {isBusy ? (
          <View style={styles.progress}>
            <ActivityIndicator color={colors.secondaryText} aria-hidden />
            <Text color="secondaryText" isCentered>
              {page.status === 'rendering' ? 'Preparing the page…' : 'Reading the text…'}
            </Text>
          </View>
        ) : (
          <TextInput
            key={page.id}
            ref={inputRef}
            aria-label={heading}
            multiline
            value={drafts.getText(page)}
            onChangeText={(text) => drafts.changeText(page, text)}
            onFocus={() => onEditingChange(true)}
            onBlur={() => onEditingChange(false)}
            placeholder="Type text to make this page searchable"
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accent}
            autoCorrect={false}
            maxFontSizeMultiplier={2}
            style={[styles.input, { color: colors.text }]}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: spacing.sm },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  heading: { flex: 1 },
  card: { flexGrow: 1, minHeight: 120 },
  progress: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
  // Positioned absolutely, so that long text scrolls inside the card and does not stretch it.
  input: {
    ...StyleSheet.absoluteFill,
    ...typography.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingBottom: 14,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    textAlignVertical: 'top',
  },
});
