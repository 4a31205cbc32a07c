import type { CameraOutput } from 'react-native-vision-camera';
import {
  createBarcodeScannerOutput,
  type Barcode,
  type BarcodeFormat,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeFormat } from '@/domain/codeFormat';
import type { Size } from '@/domain/geometry';
import type { DetectedCode } from '@/services/CodeDetector';

import type { CodeListener } from './codeOutput';

const CODE_FORMATS: Partial<Record<BarcodeFormat, CodeFormat>> = {
  'qr-code': 'qr',
  'ean-13': 'ean13',
  'ean-8': 'ean8',
  'upc-a': 'upca',
  'code-128': 'code128',
  'code-39': 'code39',
};

function toDetectedCodes(barcode: Barcode, sensorSize: Size): DetectedCode[] {
  const format = CODE_FORMATS[barcode.format];
  if (!format) return [];
  // The box is in pixels of the portrait image, while `sensorSize` is not rotated.
  const { left, right, top, bottom } = barcode.boundingBox;
  const center = {
    x: (left + right) / 2 / Math.min(sensorSize.width, sensorSize.height),
    y: (top + bottom) / 2 / Math.max(sensorSize.width, sensorSize.height),
  };
  const { rawValue, rawBytes } = barcode;
  const bytes = rawBytes ? new Uint8Array(rawBytes) : null;
  return [{ format, text: rawValue ?? null, bytes, center }];
}

export function createCodeOutput(listener: CodeListener): CameraOutput {
  const output = createBarcodeScannerOutput({
    barcodeFormats: Object.keys(CODE_FORMATS) as TargetBarcodeFormat[],
    outputResolution: 'preview',
    onBarcodeScanned(barcodes) {
      // A result can arrive after the output is unbound, when it has no resolution.
      const sensorSize = output.currentResolution;
      if (!sensorSize) return;
      listener.onCodesDetected(barcodes.flatMap((barcode) => toDetectedCodes(barcode, sensorSize)));
    },
    onError: listener.onError,
  });
  return output;
}
