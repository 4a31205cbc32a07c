import type { AppContext } from '@/application/appContext';
import { createCapture } from '@/application/capture/storeCapture';
import { captureTable } from '@/data/captureRepository';
import type { Capture } from '@/domain/capture';

/** Inserts kept captures without files: one for each object of field overrides. */
export async function insertCaptureRows(context: AppContext, rows: Partial<Capture>[]) {
  const captures = rows.map((fields) =>
    createCapture({
      id: context.services.system.createUuid(),
      kind: 'photo',
      mode: 'photo',
      status: 'kept',
      libraryStatus: 'copied',
      createdAt: '2027-01-11T08:41:07.000Z',
      utcOffsetMinutes: 60,
      width: 480,
      height: 640,
      byteCount: 1000,
      latitude: null,
      longitude: null,
      watermarkPresetId: null,
      watermarkText: null,
      proSettings: null,
      ...fields,
    }),
  );
  await context.database.write(['captures'], async (transaction) => {
    for (const capture of captures) await captureTable.insert(transaction, capture);
  });
  return captures;
}

/** Inserts kept captures whose file and thumbnail are `bytes`. Returns their ids. */
export async function insertCaptureFiles(
  context: AppContext,
  bytes: Uint8Array,
  rows: Partial<Capture>[],
) {
  const captures = await insertCaptureRows(
    context,
    rows.map((fields) => ({ byteCount: bytes.length, ...fields })),
  );
  for (const path of captures.flatMap((capture) => [capture.localUri, capture.thumbnailUri])) {
    await context.services.fileStorage.writeBytes(path, bytes);
  }
  return captures.map((capture) => capture.id);
}

export function createStampFields(note: string, place: string | null = null) {
  return {
    watermarkPresetId: 'preset',
    watermarkText: { presetName: 'Check-in', time: 'Mon 11 Jan 2027, 09:41', place, note },
  };
}
