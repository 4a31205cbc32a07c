import { useEffect, useRef } from 'react';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { CaptureMedia } from '@/components/CaptureMedia';
import type { Capture } from '@/domain/capture';
import { fitRect, type Size } from '@/domain/geometry';

const MAX_SCALE = 4;
const ZOOMED_SCALE_THRESHOLD = 1.01;
/** The library's long press cannot be disabled, and would cancel a press on a motion photo. */
const UNREACHABLE_PRESS_DURATION_MS = 3_600_000;

interface ZoomableMediaProps {
  capture: Capture;
  containerSize: Size;
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** A still zooms by pinch and double tap. A video leaves touches to its own controls. */
export function ZoomableMedia(props: ZoomableMediaProps) {
  const { capture, containerSize, isActive, isZoomed, onZoomChange } = props;
  const zoomRef = useRef<ResumableZoomRefType>(null);
  useEffect(() => {
    if (!isZoomed) zoomRef.current?.reset(false);
  }, [isZoomed]);

  if (capture.kind === 'video') {
    return <CaptureMedia capture={capture} isActive={isActive} style={containerSize} />;
  }
  const { width, height } = fitRect(capture, containerSize);
  const reportZoom = () =>
    onZoomChange((zoomRef.current?.getState().scale ?? 1) > ZOOMED_SCALE_THRESHOLD);
  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      panEnabled={isZoomed}
      longPressDuration={UNREACHABLE_PRESS_DURATION_MS}
      onGestureEnd={reportZoom}
    >
      <CaptureMedia
        capture={capture}
        isActive={isActive}
        isFullResolution={isZoomed}
        style={{ width, height }}
      />
    </ResumableZoom>
  );
}
