import fc from 'fast-check';

import { captureTable } from '@/data/captureRepository';
import { scanPageTable } from '@/data/scanPageRepository';
import { getCapturePaths } from '@/domain/capture';
import { getPagePaths } from '@/domain/documents/page';
import { getCreationTime } from '@/domain/time';
import { createLibraryFileStem } from '@/export/fileName';
import { parseJpeg } from '@/export/jpeg';
import { decodeFakeVideo } from '@dev/fakes/fakeVideo';

import { FAULT_TYPES } from '../support/faultInjection';
import { createSimulatedPhone } from './simulatedPhone';
import { CAMERA_BYTES, USER_ACTIONS } from './userActions';

const ACTION_NAMES = Object.keys(USER_ACTIONS);
/** Leaves something for every action to work on. */
const SETUP_ACTIONS = ['takePhotoWithoutReview', 'takePhoto', 'takePhoto', 'scanPage'];
const UNSTAMPED_SCAN = Buffer.from(parseJpeg(CAMERA_BYTES).imageSegments.at(-1));

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

/** Lists each invariant that the stored data violates after a clean relaunch. */
async function listViolations({ services, ledger, getContext }) {
  const { database } = getContext();
  const { files } = services.fileStorage;
  const captures = await captureTable.select(database);
  const pages = await scanPageTable.select(database);
  const scans = await database.select('SELECT id FROM scans WHERE NOT isDeleted');
  const editOutputIds = (await database.select('SELECT outputCaptureId FROM edits')).map(
    (row) => row.outputCaptureId,
  );
  const storedIds = new Set([...captures, ...pages, ...scans].map(({ id }) => id));
  const referencedPaths = [...captures.flatMap(getCapturePaths), ...pages.flatMap(getPagePaths)];
  const assets = [...services.photoLibrary.assets.values()];
  // No two actions happen in the same second, so the file name identifies the capture.
  const countAssets = (capture) =>
    assets.filter(({ path }) => path.includes(createLibraryFileStem(getCreationTime(capture))))
      .length;
  const videos = captures.filter(({ kind }) => kind === 'video');

  const violations = {
    lost: [...ledger.savedIds].filter(
      (id) => !storedIds.has(id) && !ledger.deletionRequestedIds.has(id),
    ),
    lostRecording: [...ledger.recordingTimes].filter(
      (time) => !videos.some(({ createdAt }) => createdAt === time),
    ),
    noLongerKept: captures.filter(({ id, status }) => ledger.keptIds.has(id) && status !== 'kept'),
    restoredAfterDeletion: [...ledger.deletedIds].filter((id) => storedIds.has(id)),
    duplicated: findDuplicates(captures.map(({ createdAt }) => createdAt)),
    unfinishedSave: captures.filter(({ status }) => status === 'saving'),
    unfinishedPage: pages.filter(
      ({ status }) => status === 'rendering' || status === 'recognizing',
    ),
    editWithoutRow: captures.filter(({ id, isEdit }) => isEdit && !editOutputIds.includes(id)),
    orphanFile: [...files.keys()].filter((path) => !referencedPaths.includes(path)),
    missingFile: referencedPaths.filter((path) => (files.get(path)?.length ?? 0) <= 3),
    unstampedVideo: videos.filter(
      ({ localUri }) => !decodeFakeVideo(files.get(localUri)).hasOverlay,
    ),
    duplicatedInLibrary: captures.filter((capture) => countAssets(capture) > 1),
    missingInLibrary: captures.filter(
      (capture) =>
        capture.libraryStatus === 'copied' &&
        countAssets(capture) === 0 &&
        !ledger.deletionRequestedIds.has(capture.id),
    ),
    notOfferedToLibrary: captures.filter(
      ({ status, libraryStatus }) =>
        status === 'kept' && !['copied', 'unconfirmed'].includes(libraryStatus),
    ),
  };
  return Object.entries(violations).filter(([, items]) => items.length > 0);
}

function listUnstampedStills({ services }) {
  const entries = [...services.fileStorage.files];
  return entries
    .filter(([, bytes]) => Buffer.from(bytes).includes(UNSTAMPED_SCAN))
    .map(([path]) => path);
}

async function expectNothingLost(phone, description) {
  const unstampedStills = listUnstampedStills(phone);
  await phone.relaunchApp();
  const violations = await listViolations(phone);
  await phone.connection.closeAsync();
  expect({ description, violations, unstampedStills }).toEqual({
    description,
    violations: [],
    unstampedStills: [],
  });
}

async function createUsedPhone() {
  const phone = createSimulatedPhone();
  for (const name of SETUP_ACTIONS) await phone.performAction(name);
  return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(ACTION_NAMES)('%s loses nothing, whichever step fails or is the last', async (name) => {
  const stepCount = await (await createUsedPhone()).performAction(name);
  expect(stepCount).toBeGreaterThan(3);

  for (let stepOffset = 0; stepOffset < stepCount; stepOffset++) {
    for (const type of FAULT_TYPES) {
      const phone = await createUsedPhone();
      await phone.performAction(name, { type, stepOffset });
      await expectNothingLost(phone, `${type} at step ${stepOffset}`);
    }
  }
});

test('1,000 random sequences with faults, also during recovery, lose nothing', async () => {
  const fault = fc.option(
    fc.record({ type: fc.constantFrom(...FAULT_TYPES), stepOffset: fc.nat(30) }),
    { freq: 3 },
  );
  const event = fc.record({
    name: fc.constantFrom('relaunch', 'relaunch', ...ACTION_NAMES),
    fault,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 4, maxLength: 10 }), async (events) => {
      const phone = createSimulatedPhone();
      for (const { name, fault: injected } of events) {
        await (name === 'relaunch'
          ? phone.relaunchApp(injected)
          : phone.performAction(name, injected));
      }
      await expectNothingLost(phone, 'random sequence');
    }),
    { numRuns: 1000, unbiased: true },
  );
}, 600_000);
