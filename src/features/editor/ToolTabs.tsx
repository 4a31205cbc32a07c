import { StyleSheet, View } from 'react-native';

import { ToolButton } from '@/components/IconButton';
import { TOUCH_TARGET } from '@/theme';

const TOOLS = [
  { tool: 'filters', label: 'Filters', icon: 'color-filter' },
  { tool: 'adjust', label: 'Adjust', icon: 'options' },
  { tool: 'crop', label: 'Crop', icon: 'crop' },
  { tool: 'templates', label: 'Templates', icon: 'albums' },
] as const;

export type Tool = (typeof TOOLS)[number]['tool'];

export function ToolTabs(props: { tool: Tool; onChange: (tool: Tool) => void }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {TOOLS.map(({ tool, label, icon }) => (
        <ToolButton
          key={tool}
          role="tab"
          label={label}
          icon={tool === props.tool ? icon : `${icon}-outline`}
          aria-selected={tool === props.tool}
          isHighlighted={tool === props.tool}
          onPress={() => props.onChange(tool)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: TOOLS.length, flexDirection: 'row' },
  // Widths follow the labels, so that none wraps on a narrow phone with large text.
  tab: { flex: 0, flexBasis: 'auto', flexGrow: 1, minWidth: TOUCH_TARGET },
});
