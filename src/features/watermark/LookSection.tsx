import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RowGroup } from '@/components/Card';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Slider } from '@/components/Slider';
import { Touchable } from '@/components/Touchable';
import {
  MIN_WATERMARK_OPACITY,
  WATERMARK_POSITIONS,
  type WatermarkPosition,
} from '@/domain/watermarkPreset';
import { radius, spacing, TOUCH_TARGET, useColors } from '@/theme';

import type { SectionProps } from './ContentSection';
import { COLOR_OPTIONS, LAYOUT_OPTIONS, POSITION_LABELS, SIZE_OPTIONS } from './presetOptions';

const MARK_ALIGNMENTS: Record<WatermarkPosition, ViewStyle> = {
  top_left: { justifyContent: 'flex-start', alignItems: 'flex-start' },
  top_right: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  bottom_left: { justifyContent: 'flex-end', alignItems: 'flex-start' },
  bottom_center: { justifyContent: 'flex-end', alignItems: 'center' },
  bottom_right: { justifyContent: 'flex-end', alignItems: 'flex-end' },
};

function PositionPicker({ draft, onChange }: SectionProps) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Position" style={styles.picker}>
      {WATERMARK_POSITIONS.map((position) => {
        const isSelected = position === draft.position;
        const frame = isSelected
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { borderColor: colors.track };
        const markColor = isSelected ? colors.accent : colors.secondaryText;
        return (
          <Touchable
            key={position}
            label={POSITION_LABELS[position]}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange({ position })}
            style={styles.target}
          >
            <View style={[styles.frame, frame, MARK_ALIGNMENTS[position]]}>
              <View style={[styles.mark, { backgroundColor: markColor }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function ColorPicker({ draft, onChange }: SectionProps) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.picker}>
      {COLOR_OPTIONS.map(({ value, label }) => (
        <Touchable
          key={value}
          label={label}
          role="radio"
          aria-checked={value === draft.colorHex}
          onPress={() => onChange({ colorHex: value })}
          style={[styles.target, styles.colorTarget]}
        >
          <View style={[styles.ring, value === draft.colorHex && { borderColor: colors.accent }]}>
            <View style={[styles.swatch, { backgroundColor: value, borderColor: colors.track }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function LookSection(props: SectionProps) {
  const { draft, onChange } = props;
  const [isChoosingLayout, setIsChoosingLayout] = useState(false);
  const changeOpacity = (opacity: number) => onChange({ opacity });
  return (
    <>
      <RowGroup title="Look">
        <Row
          title="Layout"
          value={LAYOUT_OPTIONS.find(({ value }) => value === draft.layout)?.label}
          onPress={() => setIsChoosingLayout(true)}
        />
        <Row title="Position">
          <PositionPicker {...props} />
        </Row>
        <Row title="Size">
          <SegmentedControl
            label="Size"
            options={SIZE_OPTIONS}
            value={draft.size}
            onChange={(size) => onChange({ size })}
          />
        </Row>
        <Row title="Colour">
          <ColorPicker {...props} />
        </Row>
        <Row title="Opacity">
          <View style={styles.slider}>
            <Slider
              label="Opacity"
              value={draft.opacity}
              minimum={MIN_WATERMARK_OPACITY}
              maximum={100}
              formatValue={(opacity) => `${opacity}%`}
              onChange={changeOpacity}
              onChangeEnd={changeOpacity}
            />
          </View>
        </Row>
      </RowGroup>
      {isChoosingLayout && (
        <ChoiceSheet
          title="Layout"
          options={LAYOUT_OPTIONS}
          value={draft.layout}
          onChange={(layout) => onChange({ layout })}
          onClose={() => setIsChoosingLayout(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', marginHorizontal: -3 },
  target: {
    alignItems: 'center',
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
  colorTarget: { flexShrink: 1 },
  frame: { borderRadius: spacing.sm, borderWidth: 1, height: 32, padding: spacing.xs, width: 38 },
  mark: { borderRadius: 2, height: 6, width: 14 },
  ring: { borderColor: 'transparent', borderRadius: radius.full, borderWidth: 2, padding: 2 },
  swatch: { borderRadius: radius.full, borderWidth: 1, height: 28, width: 28 },
  slider: { flexBasis: 180, flexGrow: 6 },
});
