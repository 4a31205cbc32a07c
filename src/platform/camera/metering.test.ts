import { PLATFORMS } from '@tests/support/nativeMocks/platform';
import { advanceTime, renderViewfinder } from '@tests/support/renderViewfinder';

const AUTO = { ev: 0, iso: null, wbKelvin: null };
const POINT = { x: 0.25, y: 0.5 };

async function finishCommand(command) {
  await advanceTime(1000);
  await command;
}

async function renderProViewfinder(platform, settings = {}) {
  const viewfinder = await renderViewfinder(platform, { proSettings: { ...AUTO, ...settings } });
  await advanceTime(1000);
  const changeSettings = async (changes) => {
    await viewfinder.updateProps({ proSettings: { ...AUTO, ...settings, ...changes } });
    await advanceTime(1000);
  };
  return { ...viewfinder, changeSettings };
}

test('Pro on iOS uses the physical lens and a single exposure', async () => {
  const { phone, props } = await renderProViewfinder('ios');

  expect(phone.connection.input.type).toBe('wide-angle');
  expect(phone.getOutput('photo').options.qualityPrioritization).toBe('speed');
  expect(props.onReady.mock.lastCall[0]).toMatchObject({
    isoRange: { minimum: 34, maximum: 3200 },
    canSetWhiteBalance: true,
  });
});

test('an Android camera without manual controls reports none and keeps EV', async () => {
  const { phone, props } = await renderViewfinder('android', {
    position: 'front',
    proSettings: { ev: 1, iso: 400, wbKelvin: 4000 },
  });
  await advanceTime(1000);

  expect(props.onReady.mock.lastCall[0]).toMatchObject({
    isoRange: null,
    canSetWhiteBalance: false,
  });
  expect(phone.controls.exposureBias).toBe(1);
  expect(props.onError).not.toHaveBeenCalled();
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a tap meters at view coordinates, and a second tap supersedes it', async () => {
    const { phone, session } = await renderViewfinder(platform);

    await finishCommand(Promise.all([session.focus({ x: 0, y: 0 }), session.focus(POINT)]));

    expect(phone.controls.focus).toMatchObject({ point: { x: 75, y: 200 }, autoResetAfter: 5 });
  });

  test('a fixed-focus camera meters exposure only', async () => {
    const { phone, session } = await renderViewfinder(platform, { position: 'front' });

    await finishCommand(session.focus(POINT));

    expect(phone.controls.focus.modes).toEqual(['AE']);
  });

  test('the lock outlasts a pause and ends with unlock', async () => {
    const { phone, session, updateProps } = await renderViewfinder(platform);
    await finishCommand(session.lockExposureAndFocus(POINT));

    await updateProps({ isActive: false });
    await updateProps({ isActive: true });
    expect(phone.controls.focus).toMatchObject({ adaptiveness: 'locked', autoResetAfter: null });

    await finishCommand(session.unlockExposureAndFocus());
    expect(phone.controls.focus).toBeNull();
  });

  test('switching cameras ends the lock', async () => {
    const { phone, session, updateProps } = await renderViewfinder(platform);
    await finishCommand(session.lockExposureAndFocus(POINT));

    await updateProps({ position: 'front' });

    expect(phone.controls.focus).toBeNull();
  });

  test.each([
    [{ iso: 800 }, { iso: 800, duration: 1 / 400 }],
    [
      { iso: 800, ev: 1 },
      { iso: 800, duration: 1 / 200 },
    ],
    [{ iso: 9000 }, { iso: 3200, duration: 1 / 1600 }],
  ])('%j keeps the brightness of ISO 200 at 1/100 s', async (changes, expected) => {
    const { phone, changeSettings } = await renderProViewfinder(platform);

    await changeSettings(changes);

    expect(phone.controls.manualExposure.iso).toBe(expected.iso);
    expect(phone.controls.manualExposure.duration).toBeCloseTo(expected.duration, 6);
  });

  test('EV that was set before the ISO counts once', async () => {
    const { phone, changeSettings } = await renderProViewfinder(platform, { ev: 1 });
    expect(phone.controls.exposureBias).toBe(1);

    await changeSettings({ iso: 200 });

    expect(phone.controls.manualExposure.duration).toBeCloseTo(1 / 50, 6);
  });

  test.each([
    [{ iso: 34, duration: 1 / 50000 }, 3200, 0.000015],
    [{ iso: 3200, duration: 1 / 15 }, 34, 1 / 4],
  ])('the shutter time stays in range for the scene %j', async (scene, iso, expected) => {
    const { phone, props, changeSettings } = await renderProViewfinder(platform);
    phone.sceneExposure = scene;

    await changeSettings({ iso });

    expect(phone.controls.manualExposure.duration).toBeCloseTo(expected, 7);
    expect(props.onError).not.toHaveBeenCalled();
  });

  test('white balance gains stay in the range of the device', async () => {
    const { phone } = await renderProViewfinder(platform, { wbKelvin: 2500 });

    expect(phone.controls.whiteBalanceGains).toEqual({ redGain: 1, greenGain: 1, blueGain: 4 });
  });

  test('a tap meters the scene again and keeps the manual values', async () => {
    const { phone, session } = await renderProViewfinder(platform, { iso: 400, wbKelvin: 5500 });
    phone.sceneExposure = { iso: 100, duration: 1 / 100 };

    await finishCommand(session.focus(POINT));

    expect(phone.controls).toMatchObject({
      manualExposure: { iso: 400, duration: 1 / 400 },
      whiteBalanceGains: { redGain: 2 },
      focus: { autoResetAfter: null },
    });
  });

  test('one control returns to Auto without the other or the lock', async () => {
    const { phone, session, changeSettings } = await renderProViewfinder(platform, {
      iso: 400,
      wbKelvin: 5500,
    });
    await finishCommand(session.lockExposureAndFocus(POINT));

    await changeSettings({ iso: null });

    expect(phone.controls).toMatchObject({
      manualExposure: null,
      whiteBalanceGains: { redGain: 2 },
      focus: { adaptiveness: 'locked' },
    });
  });

  test('a photo during metering waits for the manual ISO', async () => {
    const { phone, session } = await renderProViewfinder(platform, { iso: 400 });

    session.focus(POINT);
    await finishCommand(session.capturePhoto({ flash: 'off', playsSound: false }));

    expect(phone.photos[0].manualExposure.iso).toBe(400);
  });

  test('leaving Pro returns every control to Auto', async () => {
    const { phone, updateProps } = await renderProViewfinder(platform, { ev: 2, wbKelvin: 3000 });

    await updateProps({ proSettings: undefined });

    expect(phone.controls).toMatchObject({ exposureBias: 0, whiteBalanceGains: null });
  });
});
