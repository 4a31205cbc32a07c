import type { StyleProp, ViewStyle } from 'react-native';

import type { Capture } from '@/domain/capture';

import { StoredImage } from './StoredImage';

interface CaptureMediaProps {
  capture: Capture;
  /** Playback stops when this turns false. */
  isActive: boolean;
  isFullResolution?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A capture at screen size, for Review and the viewer. */
export function CaptureMedia({ capture, isFullResolution, style }: CaptureMediaProps) {
  return (
    <StoredImage
      path={capture.localUri}
      placeholderPath={capture.thumbnailUri}
      contentFit="contain"
      label="Photo"
      failureMessage="This file is missing or damaged."
      isFullResolution={isFullResolution}
      style={style}
    />
  );
}
