import exifr from 'exifr';

import { createPhotoMetadata } from '@/domain/photoMetadata';
import { replaceJpegMetadata } from '@/export/exif';
import { parseJpeg } from '@/export/jpeg';
import { decodeFakeVideo, encodeFakeVideo } from '@dev/fakes/fakeVideo';
import { trackSkiaObjects } from '@dev/node/trackSkiaObjects';
import {
  createStampFields,
  insertCaptureFiles,
  insertCaptureRows,
} from '@dev/sampleData/captureRows';
import { readPdf } from '@tests/support/readPdf';
import { readCsv, readZip } from '@tests/support/readZip';
import {
  createTestContext,
  getScenario,
  listFilePaths,
  relaunchApp,
} from '@tests/support/testContext';
import { createSolidJpeg } from '@tests/support/testImages';

import { deleteCaptures } from '../capture/deleteCaptures';
import { updateSettings } from '../preferences';
import { CHUNK_BYTE_COUNT, shareArchive } from './shareArchive';
import { shareCaptures } from './shareCaptures';
import { shareReport } from './shareReport';

const COORDINATES = { latitude: -0.5, longitude: -90.25 };
const TIME = { epochMs: Date.parse('2027-01-11T08:41:07Z'), utcOffsetMinutes: 60 };
const PHOTO = replaceJpegMetadata(
  createSolidJpeg('teal', { width: 120, height: 160 }),
  createPhotoMetadata(TIME, COORDINATES),
);
const VIDEO = encodeFakeVideo({ width: 9, height: 16, durationMs: 2400, location: COORDINATES });

let context;
beforeEach(async () => {
  context = await createTestContext();
});
afterEach(() => jest.useRealTimers());

const insertPhotos = (rows) =>
  insertCaptureFiles(
    context,
    PHOTO,
    rows.map((row, index) => ({ id: `photo-${index}`, ...COORDINATES, ...row })),
  );
const getSharedFiles = () => context.services.sharing.sharedFiles;
const listTemporaryPaths = () => listFilePaths(context).filter((path) => /^temporary/.test(path));
const readGps = (bytes) => exifr.gps(Buffer.from(bytes));

describe('files', () => {
  test('a photo loses its GPS tags, and keeps its time and compressed data', async () => {
    await shareCaptures(context, await insertPhotos([{}]));
    const [{ bytes }] = getSharedFiles();
    expect(await readGps(bytes)).toBeUndefined();
    expect(await exifr.parse(Buffer.from(bytes), { reviveValues: false })).toMatchObject({
      DateTimeOriginal: '2027:01:11 09:41:07',
      OffsetTimeOriginal: '+01:00',
    });
    expect(parseJpeg(bytes).imageSegments).toEqual(parseJpeg(PHOTO).imageSegments);
  });

  test('includesLocation keeps the GPS tags', async () => {
    await shareCaptures(context, await insertPhotos([{}]), { includesLocation: true });
    expect(await readGps(getSharedFiles()[0].bytes)).toEqual(COORDINATES);
  });

  test.each([
    [false, null],
    [true, COORDINATES],
  ])('a video with includesLocation %s has the location %j', async (includesLocation, location) => {
    const ids = await insertCaptureFiles(context, VIDEO, [{ kind: 'video', ...COORDINATES }]);
    await shareCaptures(context, ids, { includesLocation });
    expect(decodeFakeVideo(getSharedFiles()[0].bytes)).toMatchObject({
      durationMs: 2400,
      location,
    });
  });

  test('a video whose location removal never settles times out', async () => {
    const ids = await insertCaptureFiles(context, VIDEO, [{ kind: 'video', ...COORDINATES }]);
    getScenario(context).video = 'timeout';
    jest.useFakeTimers();
    const rejection = expect(shareCaptures(context, ids)).rejects.toThrow('[timeout]');
    await jest.advanceTimersByTimeAsync(60_000);
    await rejection;
    expect(context.services.system.state.wakeLockCount).toBe(0);
  });

  test('photos of the same second get distinct names', async () => {
    await shareCaptures(context, await insertPhotos([{}, {}]));
    expect(getSharedFiles().map((file) => file.name)).toEqual([
      'Jotlens_2027-01-11_09-41-07.jpg',
      'Jotlens_2027-01-11_09-41-07_02.jpg',
    ]);
  });

  test.each([
    ['success', 'image/heic'],
    ['error', 'image/jpeg'],
  ])('with HEIC chosen, the encoder outcome %s shares %s without GPS', async (heic, mimeType) => {
    getScenario(context).heic = heic;
    await updateSettings(context, { photoFormat: 'heic' });
    await shareCaptures(context, await insertPhotos([{}]));
    expect(getSharedFiles()).toMatchObject([{ mimeType }]);
    expect(await readGps(getSharedFiles()[0].bytes)).toBeUndefined();
  });
});

describe('the report', () => {
  const readReport = () => readPdf(getSharedFiles()[0].bytes);

  test('has the time, place and note of each photo, oldest first', async () => {
    const longNote = `Müller 👷 ${'Москва 工地 '.repeat(9)}end`;
    const ids = await insertPhotos([
      { createdAt: '2027-01-11T15:00:00.000Z', ...createStampFields(longNote) },
      createStampFields('工地 موقع ₪ 👷', 'Colosseo, Roma'),
      { createdAt: '2027-01-11T10:00:00.000Z', kind: 'video', durationMs: 24_000 },
    ]);
    await shareReport(context, ids);
    const { pages } = readReport();
    expect(getSharedFiles()[0].name).toBe('Check-in report 2027-01-11.pdf');
    expect(pages).toHaveLength(2);
    expect(pages[0].text.split('\n')).toEqual([
      'Check-in report',
      '3 check-ins · Mon 11 Jan 2027, 09:41 to 16:00',
      ...['1 of 3 · Photo', '09:41:07', 'Mon 11 Jan 2027 · UTC+01:00'],
      ...['Place', 'Colosseo, Roma', 'Note', '工地 موقع ₪ 👷'],
      ...['2 of 3 · Video (0:24)', '11:00:00', 'Mon 11 Jan 2027 · UTC+01:00'],
      'Page 1 · Check-in report · Mon 11 Jan 2027, 09:41 to 16:00',
    ]);
    expect(pages[1].text.replace(/\s/g, '')).toContain(longNote.replace(/\s/g, ''));
    expect(pages[1].imageSizes).toContainEqual({ width: 120, height: 160 });
  });

  test('an edit has the time of its stamp besides its own', async () => {
    const row = { createdAt: '2027-01-11T16:00:00.000Z', isEdit: true, ...createStampFields('A') };
    await shareReport(context, await insertPhotos([row]));
    expect(readReport().pages[0].text).toMatch(
      /17:00:00\n.*\nStamped time\nMon 11 Jan 2027, 09:41/,
    );
  });

  test('holds no more pixels for 8 photos than for 2', async () => {
    const ids = await insertPhotos(Array(8).fill({}));
    async function measurePeakByteCount(photoCount) {
      const tracker = trackSkiaObjects();
      await shareReport(context, ids.slice(0, photoCount)).finally(tracker.stop);
      expect(tracker.listLiveObjects()).toEqual([]);
      return tracker.getPeakPixelByteCount();
    }
    expect(await measurePeakByteCount(8)).toBe(await measurePeakByteCount(2));
  });

  test.each([false, true])('lists coordinates only for includesLocation %s', async (isOn) => {
    await shareReport(context, await insertPhotos([{}]), { includesLocation: isOn });
    expect(readReport().pages[0].text.includes('-0.50000, -90.25000')).toBe(isOn);
    expect(Buffer.from(getSharedFiles()[0].bytes).includes('Exif')).toBe(false);
  });
});

describe('the archive', () => {
  const PHOTO_NAME = 'Jotlens_2027-01-11_09-41-07.jpg';
  const readArchive = () => readZip(getSharedFiles()[0].bytes);

  test('lists each file in the CSV and has no saved location', async () => {
    await shareArchive(context, await insertPhotos([createStampFields('=SUM(A1) "工地"', 'Roma')]));
    const files = readArchive();
    expect([...files.keys()]).toEqual(['Check-ins.csv', PHOTO_NAME]);
    expect(readCsv(files.get('Check-ins.csv'))).toEqual([
      ['File', 'Date', 'Time', 'Time zone', 'Type', 'Stamped time', 'Place', 'Note'],
      [
        ...[PHOTO_NAME, '2027-01-11', '09:41:07', 'UTC+01:00', 'Photo'],
        ...['Mon 11 Jan 2027, 09:41', 'Roma', `'=SUM(A1) "工地"`],
      ],
    ]);
    expect(await readGps(files.get(PHOTO_NAME))).toBeUndefined();
  });

  test('includesLocation adds the coordinates and leaves the file unchanged', async () => {
    await shareArchive(context, await insertPhotos([{}]), { includesLocation: true });
    const files = readArchive();
    expect(readCsv(files.get('Check-ins.csv')).map((row) => row.slice(-2))).toEqual([
      ['Latitude', 'Longitude'],
      ['-0.5', '-90.25'],
    ]);
    expect(files.get(PHOTO_NAME).equals(PHOTO)).toBe(true);
  });

  test('streams a large video without reading it whole', async () => {
    const bytes = Buffer.alloc(2 * CHUNK_BYTE_COUNT, 'video');
    const ids = await insertCaptureFiles(context, bytes, [{ kind: 'video' }]);
    const readBytes = jest.spyOn(context.services.fileStorage, 'readBytes');
    await shareArchive(context, ids);
    expect(readArchive().get('Jotlens_2027-01-11_09-41-07.mp4').equals(bytes)).toBe(true);
    expect(readBytes).not.toHaveBeenCalledWith(expect.stringMatching(/\.mp4$/));
  });

  test('refuses more than 4 GB before reading a file', async () => {
    const [{ id }] = await insertCaptureRows(context, [{ byteCount: 4.1e9 }]);
    await expect(shareArchive(context, [id])).rejects.toThrow('limit of 4.0 GB');
  });
});

describe.each([
  ['files', shareCaptures],
  ['report', shareReport],
  ['archive', shareArchive],
])('the format %s', (_format, share) => {
  async function expectFailure(ids, expected, options) {
    const pathsBefore = listFilePaths(context);
    await expect(share(context, ids, options)).rejects.toMatchObject(expected);
    expect(listFilePaths(context)).toEqual(pathsBefore);
    expect(getSharedFiles()).toEqual([]);
  }
  const createErrorMatcher = (text) => ({ message: expect.stringContaining(text) });

  test('reports progress for each item', async () => {
    const onProgress = jest.fn();
    await share(context, await insertPhotos([{}, {}]), { onProgress });
    expect(onProgress.mock.calls.map(String)).toEqual(['0,2', '1,2', '2,2']);
  });

  test.each([1, 2])('changes nothing when cancelled after %i items', async (itemCount) => {
    const controller = new AbortController();
    await expectFailure(await insertPhotos([{}, {}]), createErrorMatcher('[cancelled]'), {
      signal: controller.signal,
      onProgress: (completedCount) => completedCount === itemCount && controller.abort(),
    });
  });

  test.each([
    [{ storage: 'full' }, '[storage_full]'],
    [{ share: 'error' }, 'share sheet'],
  ])('changes nothing for the outcome %j', async (outcome, message) => {
    const ids = await insertPhotos([{}]);
    Object.assign(getScenario(context), outcome);
    await expectFailure(ids, createErrorMatcher(message));
  });

  test('refuses at once when the free space is too small', async () => {
    const onProgress = jest.fn();
    context.services.fileStorage.getAvailableByteCount = async () => 100;
    await expectFailure(await insertPhotos([{}]), createErrorMatcher('[storage_full]'), {
      onProgress,
    });
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('names a capture whose file is missing', async () => {
    const [missing] = await insertCaptureRows(context, [{}]);
    await expectFailure([...(await insertPhotos([{}])), missing.id], { capture: missing });
  });

  test('removes the shared file with one of its captures, and with no other', async () => {
    const [sharedId, otherId] = await insertPhotos([{}, {}]);
    await share(context, [sharedId]);
    await deleteCaptures(context, [otherId], { includesLibrary: false });
    expect(listTemporaryPaths()).toHaveLength(1);
    await deleteCaptures(context, [sharedId], { includesLibrary: false });
    expect(listFilePaths(context)).toEqual([]);
  });

  test('leaves no file when a capture is deleted during the export', async () => {
    const ids = await insertPhotos([{}, {}]);
    const onProgress = (completedCount) =>
      completedCount === 1 && deleteCaptures(context, ids, { includesLibrary: false });
    await expect(share(context, ids, { onProgress })).rejects.toThrow('[missing_file]');
    expect(listFilePaths(context)).toEqual([]);
  });

  test('keeps the shared file until the next share or launch', async () => {
    const ids = await insertPhotos([{}]);
    await share(context, ids);
    await share(context, ids);
    expect(listTemporaryPaths()).toHaveLength(1);
    await relaunchApp(context);
    expect(listTemporaryPaths()).toEqual([]);
  });
});
