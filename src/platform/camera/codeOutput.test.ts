import { renderViewfinder } from '@tests/support/renderViewfinder';

async function renderScanner(platform) {
  const onCodesDetected = jest.fn();
  const viewfinder = await renderViewfinder(platform, {
    configuration: { type: 'code', onCodesDetected: jest.fn() },
  });
  await viewfinder.updateProps({ configuration: { type: 'code', onCodesDetected } });
  return { ...viewfinder, onCodesDetected };
}

test('iOS reports codes with their centre in the portrait frame', async () => {
  const { phone, onCodesDetected } = await renderScanner('ios');
  const boundingBox = { x: 0, y: 0.5, width: 0.25, height: 0.5 };

  phone.getOutput('object').onObjectsScanned([
    { type: 'ean-13', value: '0036000291452', boundingBox },
    { type: 'qr', value: undefined, boundingBox },
    { type: 'face', boundingBox },
  ]);

  const center = { x: 0.25, y: 0.125 };
  expect(onCodesDetected).toHaveBeenCalledWith([
    { format: 'ean13', text: '0036000291452', bytes: null, center },
    { format: 'qr', text: null, bytes: null, center },
  ]);
  expect(phone.configurationCount).toBe(1);
});

test('Android reports codes with their bytes and a normalized centre', async () => {
  const { phone, onCodesDetected } = await renderScanner('android');
  const boundingBox = { left: 0, right: 480, top: 0, bottom: 320 };
  const bytes = Uint8Array.of(0x4d, 0xfc, 0x6c, 0x6c);

  phone.getOutput('barcode').options.onBarcodeScanned([
    { format: 'upc-a', rawValue: '036000291452', boundingBox },
    { format: 'qr-code', rawBytes: bytes.buffer, boundingBox },
    { format: 'unknown', boundingBox },
  ]);

  const center = { x: 0.25, y: 0.125 };
  expect(onCodesDetected).toHaveBeenCalledWith([
    { format: 'upca', text: '036000291452', bytes: null, center },
    { format: 'qr', text: null, bytes, center },
  ]);
});

test('a result or error that arrives after the camera stops is dropped', async () => {
  const { phone, props, onCodesDetected, updateProps } = await renderScanner('android');
  const { options } = phone.getOutput('barcode');

  await updateProps({ isActive: false });
  options.onBarcodeScanned([]);
  options.onError(new Error('Image is already closed'));

  expect(onCodesDetected).not.toHaveBeenCalled();
  expect(props.onError).not.toHaveBeenCalled();
});
