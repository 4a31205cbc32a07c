// Each action records in `ledger` what the app has confirmed to the user, and what the user has
// asked to delete. `expectNothingLost` checks the stored data against it.
import { createCaptureContext } from '@/application/capture/captureContext';
import { decideCaptures } from '@/application/capture/decideCaptures';
import { deleteCaptures } from '@/application/capture/deleteCaptures';
import { savePhoto } from '@/application/capture/saveStill';
import { addPage } from '@/application/documents/addPage';
import { removePage, rotatePage } from '@/application/documents/editPages';
import { saveEdit } from '@/application/editor/saveEdit';
import { beginScanDeletion, deleteAllScans, deleteScan } from '@/application/scans/deleteScans';
import { saveCodeScan } from '@/application/scans/saveCodeScan';
import { startMotionBuffer } from '@/application/video/startMotionBuffer';
import { startVideoRecording } from '@/application/video/startVideoRecording';
import { listCapturesByStatus } from '@/data/captureRepository';
import { waitForMs } from '@/domain/async';
import { createRecipe } from '@/domain/editor/recipe';
import { createFakeCameraSession } from '@dev/fakes/fakeCameraSession';

import { createSolidJpeg } from '../support/testImages';

export const CAMERA_BYTES = createSolidJpeg('teal', { width: 48, height: 64 });
const PAGE_BYTES = createSolidJpeg('white', { width: 48, height: 64 });
const STILL = { type: 'jpeg', bytes: CAMERA_BYTES, needsMirroring: false };

export function createLedger() {
  return {
    /** Ids of captures, scans and pages. */
    savedIds: new Set(),
    keptIds: new Set(),
    deletionRequestedIds: new Set(),
    deletedIds: new Set(),
    /** The shutter times of recordings that had started, and that the user has not deleted. */
    recordingTimes: new Set(),
  };
}

function recordCapture(ledger, { id, status }) {
  ledger.savedIds.add(id);
  if (status === 'kept') ledger.keptIds.add(id);
}

async function runDeletion(ledger, ids, deleteItems) {
  ids.forEach((id) => ledger.deletionRequestedIds.add(id));
  if ((await deleteItems()) !== false) ids.forEach((id) => ledger.deletedIds.add(id));
}

function runCaptureDeletion(ledger, captures, deleteItems) {
  captures.forEach(({ createdAt }) => ledger.recordingTimes.delete(createdAt));
  const ids = captures.map(({ id }) => id);
  return runDeletion(ledger, ids, () => deleteItems(ids));
}

const listIds = async (context, sql, parameters = []) =>
  (await context.database.select(sql, parameters)).map((row) => row.id);
const listScanIds = (context) => listIds(context, 'SELECT id FROM scans WHERE NOT isDeleted');
const findFirstPage = async (context) =>
  (await context.database.select('SELECT id, scanId FROM scanPages'))[0];

async function listScanWithPages(context, scanId) {
  return [
    scanId,
    ...(await listIds(context, 'SELECT id FROM scanPages WHERE scanId = ?', [scanId])),
  ];
}

const openSession = (context) => createFakeCameraSession(context.services.environment);

export const USER_ACTIONS = {
  async takePhoto(context, ledger) {
    recordCapture(ledger, await savePhoto(context, STILL, createCaptureContext(context, 'photo')));
  },
  async takePhotoWithoutReview(context, ledger) {
    const captureContext = { ...createCaptureContext(context, 'photo'), status: 'kept' };
    recordCapture(ledger, await savePhoto(context, STILL, captureContext));
  },
  async takeMotionPhoto(context, ledger) {
    const buffer = startMotionBuffer(context, openSession(context));
    await waitForMs(1000);
    const captureContext = { ...createCaptureContext(context, 'photo'), status: 'kept' };
    recordCapture(ledger, await buffer.saveMotionPhoto(STILL, captureContext).finally(buffer.stop));
  },
  async recordVideo(context, ledger) {
    const captureContext = createCaptureContext(context, 'video');
    const recording = await startVideoRecording(context, openSession(context), captureContext);
    ledger.recordingTimes.add(new Date(captureContext.time.epochMs).toISOString());
    const [capture] = await Promise.all([recording.saved, waitForMs(500).then(recording.stop)]);
    ledger.savedIds.add(capture.id);
  },
  async keepFirstAndDiscardOthers(context, ledger) {
    const captures = await listCapturesByStatus(context.database, 'pending');
    const keptIds = captures.slice(0, 1).map(({ id }) => id);
    await runCaptureDeletion(ledger, captures.slice(1), (discardedIds) =>
      decideCaptures(context, { keptIds, discardedIds }),
    );
    keptIds.forEach((id) => ledger.keptIds.add(id));
  },
  async editPhoto(context, ledger) {
    const captures = await listCapturesByStatus(context.database, 'kept');
    const source = captures.find((capture) => capture.kind !== 'video');
    if (!source) return;
    const recipe = { ...createRecipe(source), brightness: 30 };
    recordCapture(ledger, await saveEdit(context, recipe));
  },
  async deleteCapture(context, ledger) {
    const captures = await listCapturesByStatus(context.database, 'kept');
    await runCaptureDeletion(
      ledger,
      captures.slice(0, 1),
      async (ids) => (await deleteCaptures(context, ids, { includesLibrary: true })) === 'deleted',
    );
  },
  async scanCode(context, ledger) {
    ledger.savedIds.add((await saveCodeScan(context, { format: 'qr', payload: 'text' })).id);
  },
  async scanPage(context, ledger) {
    const [openScanId] = await listIds(
      context,
      "SELECT id FROM scans WHERE type = 'document' AND NOT isDeleted",
    );
    const scanId = openScanId ?? context.services.system.createUuid();
    ledger.savedIds.add((await addPage(context, { scanId, imageBytes: PAGE_BYTES })).pageId);
  },
  async rotatePage(context) {
    const page = await findFirstPage(context);
    if (page) await rotatePage(context, page);
  },
  async removePage(context, ledger) {
    const page = await findFirstPage(context);
    if (page) await runDeletion(ledger, [page.id], () => removePage(context, page));
  },
  async deleteScan(context, ledger) {
    const [id] = await listScanIds(context);
    if (id)
      await runDeletion(ledger, await listScanWithPages(context, id), () =>
        deleteScan(context, id),
      );
  },
  async deleteScanAndUndo(context, ledger) {
    const [id] = await listScanIds(context);
    if (!id) return;
    const ids = (await listScanWithPages(context, id)).filter(
      (item) => !ledger.deletionRequestedIds.has(item),
    );
    ids.forEach((item) => ledger.deletionRequestedIds.add(item));
    await (await beginScanDeletion(context, id)).undo();
    ids.forEach((item) => ledger.deletionRequestedIds.delete(item));
  },
  async clearScans(context, ledger) {
    const ids = await listIds(context, 'SELECT id FROM scans UNION SELECT id FROM scanPages');
    await runDeletion(ledger, ids, () => deleteAllScans(context));
  },
};
