import { PLATFORMS } from '@tests/support/nativeMocks/platform';
import { createFrame } from '@tests/support/nativeMocks/visionCamera/frames';
import { advanceTime, renderViewfinder } from '@tests/support/renderViewfinder';
import fc from 'fast-check';

import { readRgbaPixels } from '@/imaging/images';

import { createFrameImage } from './frameImage';
import { createLumaImage } from './frameLuma';

/** What the portrait viewfinder shows. */
const PORTRAIT = [
  [10, 20],
  [30, 40],
  [50, 60],
];

const rotateClockwise = (rows) => rows[0].map((_, x) => rows.map((row) => row[x]).reverse());
const rotateRows = (rows, turnCount) =>
  turnCount === 0 ? rows : rotateRows(rotateClockwise(rows), turnCount - 1);
const mirrorRows = (rows) => rows.map((row) => [...row].reverse());
const toRedRows = (rows) => rows.map((row) => row.map((red) => [red, 0, 200]));

/** The frame that the camera delivers while the viewfinder shows `rows`. */
function createSensorFrame(platform, rows, orientation = 'left', isMirrored = false) {
  const turnCount = { up: 0, right: 1, down: 2, left: 3 }[orientation];
  const sensorRows = rotateRows(isMirrored ? mirrorRows(rows) : rows, turnCount);
  return createFrame(platform, sensorRows, { orientation, isMirrored });
}

function readRedRows(image) {
  const pixels = readRgbaPixels(image);
  return Array.from({ length: image.height() }, (_, y) =>
    Array.from({ length: image.width() }, (_, x) => pixels[(y * image.width() + x) * 4]),
  );
}

const geometries = fc.record({
  platform: fc.constantFrom(...PLATFORMS),
  orientation: fc.constantFrom('up', 'left', 'down', 'right'),
  isMirrored: fc.boolean(),
});

test('a frame image matches the viewfinder, turned upright for the user', () => {
  fc.assert(
    fc.property(geometries, fc.nat(3), ({ platform, orientation, isMirrored }, turnCount) => {
      const frame = createSensorFrame(platform, toRedRows(PORTRAIT), orientation, isMirrored);

      const image = createFrameImage(frame, turnCount * 90);

      expect(rotateRows(readRedRows(image), turnCount)).toEqual(PORTRAIT);
      image.dispose();
    }),
    { numRuns: 200 },
  );
});

test('a frame image is at most 2048 pixels long', () => {
  const frame = createFrame('ios', toRedRows(Array(4).fill(Array(4096).fill(90))));

  const image = createFrameImage(frame, 0);

  expect([image.width(), image.height(), readRedRows(image)[1][2047]]).toEqual([2048, 2, 90]);
});

test('a luma image matches the viewfinder', () => {
  fc.assert(
    fc.property(geometries, ({ platform, orientation, isMirrored }) => {
      const frame = createSensorFrame(platform, PORTRAIT, orientation, isMirrored);

      const image = createLumaImage(frame, 256);

      expect(image).toEqual({ width: 2, height: 3, pixels: Uint8Array.from(PORTRAIT.flat()) });
    }),
  );
});

test('a reduced luma image averages its samples', () => {
  const frame = createFrame('ios', [
    [0, 100, 200, 200],
    [100, 0, 200, 200],
  ]);

  expect(createLumaImage(frame, 2)).toEqual({
    width: 2,
    height: 1,
    pixels: Uint8Array.of(50, 200),
  });
});

// The mock runs every frame callback from its serialized code in an empty context.
describe.each(PLATFORMS)('on %s', (platform) => {
  async function emitFrame(phone, rows) {
    await advanceTime();
    const frame = createSensorFrame(platform, rows);
    phone.emitFrame(frame);
    await advanceTime();
    return frame;
  }

  test('a captured frame follows the phone and outlives the native frame', async () => {
    const { phone, session } = await renderViewfinder(platform);
    phone.setOrientation(platform === 'ios' ? 'right' : 'left');

    const capture = session.captureFrame();
    const frame = await emitFrame(phone, toRedRows(PORTRAIT));

    expect(frame.isValid).toBe(false);
    expect(readRedRows((await capture).image)).toEqual(rotateClockwise(PORTRAIT));
  });

  test('overlapping captures get consecutive frames', async () => {
    const { phone, session } = await renderViewfinder(platform);

    const captures = Promise.all([session.captureFrame(), session.captureFrame()]);
    await emitFrame(phone, toRedRows([[1]]));
    await emitFrame(phone, toRedRows([[2]]));

    expect((await captures).map(({ image }) => readRedRows(image))).toEqual([[[1]], [[2]]]);
  });

  test('unused frames are disposed, and an idle stream has no callback', async () => {
    const { phone, session } = await renderViewfinder(platform);
    expect(phone.getOutput('frame').onFrame).toBeUndefined();
    session.captureFrame();
    await emitFrame(phone, toRedRows(PORTRAIT));

    const unusedFrame = await emitFrame(phone, toRedRows(PORTRAIT));
    await advanceTime(1000);

    expect(unusedFrame.isValid).toBe(false);
    expect(phone.getOutput('frame').onFrame).toBeUndefined();
  });

  test('closing the camera cancels pending captures', async () => {
    const { session, updateProps } = await renderViewfinder(platform);
    const results = Promise.allSettled([session.captureFrame(), session.captureFrame()]);
    await advanceTime();

    await updateProps({ isActive: false });

    for (const { reason } of await results) expect(reason.message).toContain('[cancelled]');
  });

  function createDocumentConfiguration() {
    const detectPage = (image) => {
      'worklet';
      if (image.pixels[0] === 0) throw new Error('The image is black.');
      return [{ x: image.width, y: image.height }];
    };
    return { type: 'document', detectPage, analysisSide: 256, onFrameAnalyzed: jest.fn() };
  }

  test('pages are analyzed 10 times a second, with the latest callback', async () => {
    const { phone, updateProps } = await renderViewfinder(platform, {
      configuration: createDocumentConfiguration(),
    });
    const configuration = createDocumentConfiguration();
    await updateProps({ configuration });

    for (let index = 0; index < 39; index++) {
      await emitFrame(phone, PORTRAIT);
      await advanceTime(25);
    }

    expect(phone.configurationCount).toBe(1);
    expect(configuration.onFrameAnalyzed).toHaveBeenCalledTimes(11);
    expect(configuration.onFrameAnalyzed).toHaveBeenLastCalledWith([{ x: 2, y: 3 }], {
      width: 2,
      height: 3,
      pixels: Uint8Array.from(PORTRAIT.flat()),
    });
  });

  test('a failing detector is reported and its frame is disposed', async () => {
    const { phone, props } = await renderViewfinder(platform, {
      configuration: createDocumentConfiguration(),
    });

    const frame = await emitFrame(phone, [[0]]);

    expect(frame.isValid).toBe(false);
    expect(props.onError.mock.lastCall[0].message).toContain('The image is black.');
  });

  test("a document's still is portrait however the phone is held", async () => {
    const { phone, session } = await renderViewfinder(platform, {
      configuration: createDocumentConfiguration(),
    });

    phone.setOrientation('left');
    await session.capturePhoto({ flash: 'off', playsSound: true });

    expect(phone.photos[0].orientation).toBe('up');
  });
});
