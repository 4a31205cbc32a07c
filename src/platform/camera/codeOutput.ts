import {
  isScannedCode,
  VisionCamera,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { CodeFormat } from '@/domain/codeFormat';
import type { DetectedCode } from '@/services/CodeDetector';

export interface CodeListener {
  onCodesDetected(codes: DetectedCode[]): void;
  onError(error: Error): void;
}

/** AVFoundation reports UPC-A as EAN-13 with a leading zero. */
const CODE_FORMATS: Partial<Record<ScannedObjectType, CodeFormat>> = {
  qr: 'qr',
  'ean-13': 'ean13',
  'ean-8': 'ean8',
  'code-128': 'code128',
  'code-39': 'code39',
};

function toDetectedCodes(object: ScannedObject): DetectedCode[] {
  const format = CODE_FORMATS[object.type];
  if (!format || !isScannedCode(object)) return [];
  // The box is normalized to the landscape sensor image, which the viewfinder turns clockwise.
  const { x, y, width, height } = object.boundingBox;
  const center = { x: 1 - (y + height / 2), y: x + width / 2 };
  return [{ format, text: object.value ?? null, bytes: null, center }];
}

/** The iOS implementation. Android's is in `codeOutput.android.ts`. */
export function createCodeOutput(listener: CodeListener): CameraOutput {
  const output = VisionCamera.createObjectOutput({
    enabledObjectTypes: Object.keys(CODE_FORMATS) as ScannedObjectType[],
  });
  output.setOnObjectsScannedCallback((objects) =>
    listener.onCodesDetected(objects.flatMap(toDetectedCodes)),
  );
  return output;
}
