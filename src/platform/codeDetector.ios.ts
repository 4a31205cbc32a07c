import type { CodeFormat } from '@/domain/codeFormat';
import type { CodeDetector } from '@/services/CodeDetector';
import { NativeMedia } from '@modules/native-media';

import { toTopLeftRect } from './toTopLeftRect';

/** Vision reports UPC-A as EAN-13 with a leading zero. */
const SYMBOLOGY_FORMATS: Record<string, CodeFormat> = {
  VNBarcodeSymbologyQR: 'qr',
  VNBarcodeSymbologyEAN13: 'ean13',
  VNBarcodeSymbologyEAN8: 'ean8',
  VNBarcodeSymbologyCode128: 'code128',
  VNBarcodeSymbologyCode39: 'code39',
};

export const codeDetector: CodeDetector = {
  async detectInImage(fileUri) {
    const barcodes = await NativeMedia.detectBarcodes(fileUri, Object.keys(SYMBOLOGY_FORMATS));
    return barcodes.map((barcode) => {
      const { x, y, width, height } = toTopLeftRect(barcode);
      return {
        format: SYMBOLOGY_FORMATS[barcode.symbology],
        text: barcode.text ?? null,
        bytes: null,
        center: { x: x + width / 2, y: y + height / 2 },
      };
    });
  },
};
