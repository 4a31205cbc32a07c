import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScanPage } from '@/domain/documents/page';
import { spacing } from '@/theme';

import { PageStrip } from './PageStrip';
import { PageText } from './PageText';
import { PageTools } from './PageTools';
import { SharePdfButton } from './SharePdfButton';
import { ShareTools } from './ShareTools';
import { useTextDrafts } from './useTextDrafts';

/** `pages` is not empty. While the text is being edited, it has the whole screen. */
export function DocumentPages({ pages }: { pages: ScanPage[] }) {
  const drafts = useTextDrafts();
  const [isEditing, setIsEditing] = useState(false);
  const [selection, setSelection] = useState({ id: pages[0].id, index: 0 });

  // The selection follows a page that moves, and passes to the successor of one that is removed.
  const foundIndex = pages.findIndex(({ id }) => id === selection.id);
  const pageIndex = foundIndex >= 0 ? foundIndex : Math.min(selection.index, pages.length - 1);
  const page = pages[pageIndex];
  if (selection.id !== page.id || selection.index !== pageIndex) {
    setSelection({ id: page.id, index: pageIndex });
  }

  function handlePagePress(index: number) {
    if (index !== pageIndex) setSelection({ id: pages[index].id, index });
    else router.navigate({ pathname: '/document/page', params: { pageId: page.id } });
  }
  const openScanner = () =>
    router.navigate({ pathname: '/scanner', params: { tab: 'document', documentId: page.scanId } });

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[styles.group, isEditing && styles.hidden]}>
          <PageStrip
            pages={pages}
            selectedIndex={pageIndex}
            onPressPage={handlePagePress}
            onAdd={openScanner}
          />
          <PageTools pages={pages} pageIndex={pageIndex} drafts={drafts} />
        </View>
        <PageText
          page={page}
          pageNumber={pageIndex + 1}
          drafts={drafts}
          isEditing={isEditing}
          onEditingChange={setIsEditing}
        />
        <View style={isEditing && styles.hidden}>
          <ShareTools pages={pages} pageIndex={pageIndex} drafts={drafts} />
        </View>
      </ScrollView>
      <View style={[styles.footer, isEditing && styles.hidden]}>
        <SharePdfButton pages={pages} drafts={drafts} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  group: { gap: spacing.md },
  footer: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  hidden: { display: 'none' },
});
