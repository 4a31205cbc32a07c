import { readOrientation } from '@/export/exif';
import { parseJpeg } from '@/export/jpeg';
import { PLATFORMS } from '@tests/support/nativeMocks/platform';
import {
  advanceTime,
  loadCameraAdapter,
  mountViewfinder,
  renderViewfinder,
} from '@tests/support/renderViewfinder';
import { createSolidJpeg } from '@tests/support/testImages';
import { Platform } from 'react-native';

const PHOTO_OPTIONS = { flash: 'off', playsSound: true };

describe('permissions', () => {
  test.each([
    ['authorized', 'granted'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['not-determined', 'denied'],
  ])('a prompt that leaves the status %s gives %s', async (statusAfterPrompt, expected) => {
    const { phone, camera } = loadCameraAdapter('android');
    Object.assign(phone, { statusAfterPrompt });
    phone.permissions.camera = 'not-determined';

    expect(await camera.permission.getStatus()).toBe('undetermined');
    expect(await camera.permission.request()).toBe(expected);
  });

  test('the microphone has its own status', async () => {
    const { phone, camera } = loadCameraAdapter('ios');
    phone.permissions.microphone = 'denied';

    expect(await camera.microphonePermission.getStatus()).toBe('blocked');
  });
});

test.each([
  ['ios', '17.6', false],
  ['ios', '18.0', true],
  ['android', 29, true],
])('%s %s has canMuteShutter %s', async (platform, version, canMuteShutter) => {
  const { camera } = loadCameraAdapter(platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(await camera.getFeatures()).toEqual({ supports4k: true, canMuteShutter });
});

test.each([
  ['ios', { minimum: 0.5, maximum: 15 }, [0.5, 1, 2, 3], 2],
  ['android', { minimum: 0.5, maximum: 8 }, [0.5, 1, 2], 1],
])('zoom on %s is relative to the main lens', async (platform, zoomRange, lenses, nativeZoom) => {
  const { phone, props } = await renderViewfinder(platform);

  expect(props.onReady.mock.lastCall[0]).toMatchObject({ zoomRange, lensZoomFactors: lenses });
  expect(phone.controls.zoom).toBe(nativeZoom);

  props.zoom.set(3);
  await advanceTime(50);
  expect(phone.controls.zoom).toBe(3 * nativeZoom);
});

test.each([
  ['ios', 'right', 270],
  ['ios', 'left', 90],
  ['android', 'left', 270],
  ['android', 'right', 90],
  ['android', 'down', 180],
])('on %s the orientation %s turns overlays by %i°', async (platform, orientation, expected) => {
  const { phone, props, session } = await renderViewfinder(platform);

  phone.setOrientation(orientation);
  await session.capturePhoto(PHOTO_OPTIONS);

  expect(props.onRotationChange).toHaveBeenLastCalledWith(expected);
  expect(phone.photos[0].orientation).toBe(orientation);
});

test('the camera starts in a recreated Android Activity', async () => {
  const { phone, camera, unmount } = await renderViewfinder('android');
  unmount();
  await advanceTime();

  phone.activityIndex++;
  await mountViewfinder(camera);

  expect(phone.isRunning).toBe(true);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test('the camera runs only while the viewfinder is active', async () => {
    const { phone, props, session, updateProps } = await renderViewfinder(platform);
    expect(phone.isRunning).toBe(true);
    expect(props.onReady).toHaveBeenCalledTimes(1);

    await updateProps({ isActive: false });

    expect(phone.isRunning).toBe(false);
    expect(phone.orientationListeners.size).toBe(0);
    await expect(session.capturePhoto(PHOTO_OPTIONS)).rejects.toThrow('not running');
    expect(props.onError).not.toHaveBeenCalled();
  });

  test('new callbacks and an equal configuration do not reconfigure the session', async () => {
    const { phone, updateProps } = await renderViewfinder(platform);

    await updateProps({ configuration: { type: 'photo' }, onReady: jest.fn(), isTorchOn: true });

    expect(phone.configurationCount).toBe(1);
    expect(phone.controls.torchMode).toBe('on');
  });

  test('a closing scanner does not stop the camera screen that became active', async () => {
    const { phone, camera, updateProps, session } = await renderViewfinder(platform);
    await updateProps({ isActive: false });
    const configuration = { type: 'code', onCodesDetected: jest.fn() };
    const scanner = await mountViewfinder(camera, { configuration });

    await updateProps({ isActive: true });
    scanner.unmount();
    await advanceTime(100);

    expect(phone.isRunning).toBe(true);
    await expect(session.capturePhoto(PHOTO_OPTIONS)).resolves.toMatchObject({ type: 'jpeg' });
  });

  test('zoom and torch return after the system restarts the camera', async () => {
    const { phone, props } = await renderViewfinder(platform, { isTorchOn: true });
    props.zoom.set(0.5);
    await advanceTime(50);
    const { zoom } = phone.controls;

    phone.restartCamera();
    await advanceTime();

    expect(phone.controls).toMatchObject({ zoom, torchMode: 'on' });
    expect(props.onReady).toHaveBeenCalledTimes(2);
  });

  test('the front camera accepts a torch, flash and zoom that it lacks', async () => {
    const { props, session, updateProps } = await renderViewfinder(platform, { isTorchOn: true });
    props.zoom.set(0.5);

    await updateProps({ position: 'front' });
    await session.capturePhoto({ flash: 'on', playsSound: true });

    expect(props.onError).not.toHaveBeenCalled();
    expect(props.onReady.mock.lastCall[0]).toMatchObject({ hasTorch: false, lensZoomFactors: [1] });
  });

  test('an interruption is reported, and ends with the session', async () => {
    const { phone, props, updateProps } = await renderViewfinder(platform);

    phone.emitSessionEvent('interruptionStarted', 'unknown');
    await updateProps({ isActive: false });

    expect(props.onInterruptionChange.mock.calls).toEqual([[true], [false]]);
  });

  test('a runtime error is reported', async () => {
    const { phone, props } = await renderViewfinder(platform);
    const error = new Error('Encountered a fatal Camera error!');

    phone.emitSessionEvent('error', error);

    expect(props.onError).toHaveBeenCalledWith(error);
  });

  test('a failed configuration is reported, and a new viewfinder retries', async () => {
    const { phone, camera } = loadCameraAdapter(platform);
    phone.permissions.camera = 'denied';
    const failed = await mountViewfinder(camera);
    expect(failed.props.onError).toHaveBeenCalledTimes(1);
    failed.unmount();

    phone.permissions.camera = 'authorized';
    const retried = await mountViewfinder(camera);

    expect(retried.props.onReady).toHaveBeenCalled();
  });

  test('a phone without a camera gives an error that names the position', async () => {
    const { phone, camera } = loadCameraAdapter(platform);
    phone.devices = [];

    const { props } = await mountViewfinder(camera);

    expect(props.onError.mock.lastCall[0].message).toContain('"back"');
  });

  test('a photo is a 12 MP JPEG whose bytes outlive the native image', async () => {
    const { phone, session } = await renderViewfinder(platform);
    phone.jpegBytes = createSolidJpeg('teal', { width: 16, height: 8 });

    const still = await session.capturePhoto({ flash: 'auto', playsSound: false });

    expect(still).toMatchObject({ type: 'jpeg', needsMirroring: false });
    expect(parseJpeg(still.bytes).imageSegments).toEqual(parseJpeg(phone.jpegBytes).imageSegments);
    expect(phone.photos[0].isDisposed).toBe(true);
    expect(phone.photos[0].settings).toEqual({ flashMode: 'auto', enableShutterSound: false });
    expect(phone.getOutput('photo').options).toMatchObject({
      containerFormat: 'jpeg',
      targetResolution: { width: 3024, height: 4032 },
    });
  });

  test('a front photo is mirrored exactly once', async () => {
    const { phone, session } = await renderViewfinder(platform, { position: 'front' });

    const still = await session.capturePhoto(PHOTO_OPTIONS);

    expect(phone.photos[0].isMirrored).toBe(true);
    expect(still.needsMirroring).toBe(platform === 'android');
  });
});

test.each([
  ['up', 1],
  ['left', 6],
  ['down', 3],
  ['right', 8],
])(
  'an Android photo with orientation %s and no EXIF gets tag %i',
  async (orientation, expected) => {
    const { phone, session } = await renderViewfinder('android');
    phone.jpegBytes = createSolidJpeg('teal', { width: 16, height: 8 });
    phone.setOrientation(orientation);

    const still = await session.capturePhoto(PHOTO_OPTIONS);

    expect(readOrientation(parseJpeg(still.bytes).exifSegment)).toBe(expected);
  },
);
