// Sheets render above the navigator instead of in a native modal. Gestures, toasts and the
// system share sheet then work with a sheet open, and one sheet can replace another at once.
import { Fragment, useId, useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const usePortalStore = create(() => new Map<string, ReactNode>());

function changeEntries(change: (entries: Map<string, ReactNode>) => void): void {
  const entries = new Map(usePortalStore.getState());
  change(entries);
  usePortalStore.setState(entries, true);
}

/**
 * Renders its children in the `PortalHost`, above the keyboard and outside the screen's own React
 * contexts. New props reach them one commit later.
 */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  useLayoutEffect(() => changeEntries((entries) => entries.set(id, children)), [id, children]);
  useLayoutEffect(() => () => changeEntries((entries) => entries.delete(id)), [id]);
  return null;
}

export function PortalHost({ children }: { children: ReactNode }) {
  const entries = usePortalStore();
  return (
    <>
      <View style={styles.content} aria-hidden={entries.size > 0} collapsable={false}>
        {children}
      </View>
      {/* Always mounted: it would miss a keyboard that opened before it. */}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={styles.entries}>
          {[...entries].map(([id, node]) => (
            <Fragment key={id}>{node}</Fragment>
          ))}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  entries: { flex: 1, pointerEvents: 'box-none' },
});
