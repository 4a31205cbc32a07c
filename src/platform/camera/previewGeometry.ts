import type { LayoutChangeEvent } from 'react-native';
import { callback } from 'react-native-nitro-modules';
import type { MeteringPoint, PreviewView } from 'react-native-vision-camera';

import type { Point, Size } from '@/domain/geometry';

/** Converts normalized points to the camera's, once the preview view has the two props. */
export function createPreviewGeometry() {
  let view: PreviewView | undefined;
  let size: Size = { width: 0, height: 0 };

  return {
    hybridRef: callback((previewView: PreviewView) => {
      view = previewView;
    }),
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      size = nativeEvent.layout;
    },
    createMeteringPoint({ x, y }: Point): MeteringPoint {
      if (!view) throw new Error('The preview view is not mounted.');
      return view.createMeteringPoint(x * size.width, y * size.height);
    },
  };
}
