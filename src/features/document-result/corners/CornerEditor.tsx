import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { QuadOutline } from '@/components/QuadOutline';
import { StoredImage } from '@/components/StoredImage';
import { useLayoutSize } from '@/components/useLayoutSize';
import { moveCorner } from '@/domain/documents/moveCorner';
import type { ScanPage } from '@/domain/documents/page';
import { fitRect, type Point, type Quad } from '@/domain/geometry';
import { spacing } from '@/theme';

import { CORNER_NAMES, CornerHandle, HANDLE_SIZE } from './CornerHandle';
import { Magnifier } from './Magnifier';

const STEP = 0.01;
const ARROWS = [
  { label: 'Move corner left', icon: 'arrow-back', offset: { x: -STEP, y: 0 } },
  { label: 'Move corner up', icon: 'arrow-up', offset: { x: 0, y: -STEP } },
  { label: 'Move corner down', icon: 'arrow-down', offset: { x: 0, y: STEP } },
  { label: 'Move corner right', icon: 'arrow-forward', offset: { x: STEP, y: 0 } },
] as const;

interface CornerEditorProps {
  source: ScanPage['source'];
  quad: Quad;
  onChange: (quad: Quad) => void;
}

/** Corners are dragged, or selected and moved with the arrow buttons. */
export function CornerEditor({ source, quad, onChange }: CornerEditorProps) {
  const [stageSize, handleStageLayout] = useLayoutSize();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const liveQuad = useSharedValue(quad);
  const draggedIndex = useSharedValue(-1);
  useEffect(() => liveQuad.set(quad), [liveQuad, quad]);

  function stepCorner(offset: Point) {
    const corner = quad[selectedIndex];
    const target = { x: corner.x + offset.x, y: corner.y + offset.y };
    const movedQuad = moveCorner(quad, selectedIndex, target);
    const { x, y } = movedQuad[selectedIndex];
    AccessibilityInfo.announceForAccessibility(
      `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`,
    );
    onChange(movedQuad);
  }

  const imageRect =
    stageSize &&
    fitRect(source, {
      width: stageSize.width - HANDLE_SIZE,
      height: stageSize.height - HANDLE_SIZE,
    });
  const imageSize = imageRect && { width: imageRect.width, height: imageRect.height };

  return (
    <>
      <View style={styles.stage} onLayout={handleStageLayout}>
        {imageSize && (
          <View role="radiogroup" aria-label="Page corners" style={styles.frame}>
            <View style={[styles.photo, imageSize]}>
              <StoredImage
                path={source.uri}
                contentFit="fill"
                failureMessage="The photo is missing or damaged."
                style={imageSize}
              />
              <QuadOutline quad={liveQuad} size={imageSize} />
              <Magnifier
                path={source.uri}
                quad={liveQuad}
                draggedIndex={draggedIndex}
                imageSize={imageSize}
              />
            </View>
            {CORNER_NAMES.map((name, index) => (
              <CornerHandle
                key={name}
                index={index}
                quad={liveQuad}
                draggedIndex={draggedIndex}
                imageSize={imageSize}
                isSelected={index === selectedIndex}
                onSelect={setSelectedIndex}
                onDragEnd={onChange}
              />
            ))}
          </View>
        )}
      </View>
      <View style={styles.arrows}>
        {ARROWS.map(({ offset, ...button }) => (
          <IconButton key={button.label} {...button} isFilled onPress={() => stepCorner(offset)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  frame: { position: 'absolute' },
  photo: { margin: HANDLE_SIZE / 2 },
  arrows: { flexDirection: 'row', gap: spacing.md, justifyContent: 'center' },
});
