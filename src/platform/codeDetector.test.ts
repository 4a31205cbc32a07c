import { Images } from 'react-native-nitro-image';

import { NativeMedia } from '@tests/support/nativeMocks/nativeMedia';

import { codeDetector as androidDetector } from './codeDetector.android';
import { codeDetector as iosDetector } from './codeDetector.ios';

const mockImage = { width: 400, height: 800, dispose: jest.fn() };
const mockScanner = { scanCodesInImageAsync: jest.fn(), dispose: jest.fn() };

jest.mock('@modules/native-media', () =>
  jest.requireActual('@tests/support/nativeMocks/nativeMedia'),
);
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn(async () => mockImage) },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: () => mockScanner,
}));

const CENTER = { x: 0.5, y: 0.25 };

beforeEach(() => jest.clearAllMocks());

test('converts a Vision barcode on iOS', async () => {
  const box = { x: 0.25, y: 0.625, width: 0.5, height: 0.25 };
  NativeMedia.detectBarcodes.mockResolvedValueOnce([
    { symbology: 'VNBarcodeSymbologyEAN13', text: '0036000291452', ...box },
  ]);
  expect(await iosDetector.detectInImage('file:///a.png')).toEqual([
    { format: 'ean13', text: '0036000291452', bytes: null, center: CENTER },
  ]);
});

test('keeps the bytes of a payload that is not UTF-8 on Android', async () => {
  const bytes = Uint8Array.of(0x4d, 0xfc, 0x6c, 0x6c);
  const boundingBox = { left: 100, right: 300, top: 100, bottom: 300 };
  mockScanner.scanCodesInImageAsync.mockResolvedValueOnce([
    { format: 'qr-code', rawValue: undefined, rawBytes: bytes.buffer, boundingBox },
    { format: 'unknown', rawValue: 'x', boundingBox },
  ]);
  expect(await androidDetector.detectInImage('file:///cache/a%20b.png')).toEqual([
    { format: 'qr', text: null, bytes, center: CENTER },
  ]);
  expect(Images.loadFromFileAsync).toHaveBeenCalledWith('/cache/a b.png');
});

test('disposes the scanner and the image after a failure on Android', async () => {
  mockScanner.scanCodesInImageAsync.mockRejectedValueOnce(new Error('Scan failed'));
  await expect(androidDetector.detectInImage('file:///a.png')).rejects.toThrow('Scan failed');
  expect(mockScanner.dispose).toHaveBeenCalledTimes(1);
  expect(mockImage.dispose).toHaveBeenCalledTimes(1);
});
