import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '@/theme';

import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';

/** The large title of a tab. `children` is its action. */
export function PageHeader(props: { title: string; subtitle?: string; children?: ReactNode }) {
  return (
    <View style={styles.pageHeader}>
      <View style={styles.titles}>
        <Text variant="pageTitle" role="heading" isCompact numberOfLines={1}>
          {props.title}
        </Text>
        {props.subtitle ? (
          <Text variant="secondary" color="secondaryText" isCompact>
            {props.subtitle}
          </Text>
        ) : null}
      </View>
      {props.children}
    </View>
  );
}

interface NavigationBarProps {
  title?: ReactNode;
  backIcon?: 'chevron-back' | 'close';
  onBack?: () => void;
  /** The actions at the end of the bar. */
  children?: ReactNode;
}

/** The top bar of a pushed screen. */
export function NavigationBar(props: NavigationBarProps) {
  const { title, backIcon = 'chevron-back', onBack = goBack, children } = props;
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon}
          label={backIcon === 'close' ? 'Close' : 'Back'}
          onPress={() => onBack()}
        />
      </View>
      {typeof title === 'string' ? (
        <Text variant="section" role="heading" numberOfLines={1} isCompact style={styles.title}>
          {title}
        </Text>
      ) : (
        title
      )}
      <View style={[styles.side, styles.actions, title === undefined && styles.wideActions]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pageHeader: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  titles: { flex: 1 },
  bar: { alignItems: 'center', flexDirection: 'row', height: 54, paddingHorizontal: spacing.sm },
  side: { alignItems: 'center', flex: 1, flexDirection: 'row', minWidth: TOUCH_TARGET },
  actions: { justifyContent: 'flex-end' },
  wideActions: { flex: 0, flexBasis: 'auto' },
  title: { maxWidth: '56%' },
});
