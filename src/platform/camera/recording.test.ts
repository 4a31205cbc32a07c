import { PLATFORMS } from '@tests/support/nativeMocks/platform';
import { advanceTime, renderViewfinder } from '@tests/support/renderViewfinder';

const FILE_URI = 'file:///data/Application%20Support/clip.mp4';
const VIDEO = { type: 'video', resolution: '4k', hasAudio: true };

const createIosError = (code, isFinished) =>
  `Error Domain=AVFoundationErrorDomain Code=${code} "Recording Stopped" ` +
  `UserInfo={AVErrorRecordingSuccessfullyFinishedKey=${isFinished}}`;

describe.each(PLATFORMS)('on %s', (platform) => {
  test('records an MP4 to the decoded path, without a location', async () => {
    const { phone, session } = await renderViewfinder(platform, { configuration: VIDEO });

    const recording = await session.startRecording(FILE_URI);
    await recording.stop();
    await advanceTime(50);

    await expect(recording.finished).resolves.toBeUndefined();
    expect(phone.recorders[0].settings).toEqual({ filePath: '/data/Application Support/clip.mp4' });
    expect(phone.getOutput('video').options).toEqual({
      fileType: 'mp4',
      enableAudio: true,
      targetResolution: { width: 2160, height: 3840 },
    });
  });

  test('motion records silently and takes burst frames as silent photos', async () => {
    const { phone, session } = await renderViewfinder(platform, {
      configuration: { type: 'motion' },
    });

    await expect(session.captureFrame()).resolves.toMatchObject({ type: 'jpeg' });

    expect(phone.getOutput('video').options.enableAudio).toBe(false);
    expect(phone.photos[0].settings).toEqual({ flashMode: 'off', enableShutterSound: false });
  });

  test('stopping a finished recording leaves the next one running', async () => {
    const { phone, session } = await renderViewfinder(platform, { configuration: VIDEO });
    const first = await session.startRecording(FILE_URI);
    phone.recorders[0].finalize();
    await first.finished;
    await session.startRecording(FILE_URI);

    await first.stop();
    await advanceTime(50);

    expect(phone.recorders[1].isRecording).toBe(true);
  });

  test('an overlapping start is refused before it reaches the recorder', async () => {
    const { session } = await renderViewfinder(platform, { configuration: VIDEO });
    await session.startRecording(FILE_URI);

    await expect(session.startRecording(FILE_URI)).rejects.toThrow('has not finished');
  });

  test('a stop that races with the system resolves', async () => {
    const { phone, session } = await renderViewfinder(platform, { configuration: VIDEO });
    const recording = await session.startRecording(FILE_URI);

    phone.recorders[0].finalize();

    await expect(recording.stop()).resolves.toBeUndefined();
  });
});

test.each([
  ['ios', createIosError(-11818, true), 'fulfilled'],
  ['ios', createIosError(-11807, true), 'fulfilled'],
  ['ios', createIosError(-11805, false), 'rejected'],
  ['android', 'ERROR_INSUFFICIENT_STORAGE', 'fulfilled'],
  ['android', 'ERROR_NO_VALID_DATA', 'rejected'],
  ['android', 'ERROR_ENCODING_FAILED', 'rejected'],
])('on %s, after "%s", finished is %s', async (platform, message, expected) => {
  const { phone, session } = await renderViewfinder(platform, { configuration: VIDEO });
  const recording = await session.startRecording(FILE_URI);

  phone.recorders[0].finalize(new Error(message));

  expect(await Promise.allSettled([recording.finished])).toMatchObject([{ status: expected }]);
});

test.each([
  ['ios', createIosError(-11807, false)],
  ['android', 'ERROR_INSUFFICIENT_STORAGE'],
])('on %s a full disk refuses the start with storage_full', async (platform, message) => {
  const { phone, session } = await renderViewfinder(platform, { configuration: VIDEO });
  phone.waitForRecordingStart = () => Promise.reject(new Error(message));

  await expect(session.startRecording(FILE_URI)).rejects.toThrow('[storage_full]');
});

test('a recording that Android ends before its first frame rejects the start', async () => {
  const { phone, session } = await renderViewfinder('android', { configuration: VIDEO });
  phone.waitForRecordingStart = () => new Promise(() => phone.recorders[0].finalize());

  await expect(session.startRecording(FILE_URI)).rejects.toThrow('before its first frame');
});
