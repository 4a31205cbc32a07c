import { writeScans } from '@/application/scans/writeScans';
import { insertScan, listScans } from '@/data/scanRepository';
import { createDocumentScan, getScanDirectory } from '@/domain/scan';

/** Saves a document whose title is its `id`, with one file. */
export async function saveTestDocument(context, id, { ocrText = '', epochMs = Date.now() } = {}) {
  const createdAt = new Date(epochMs).toISOString();
  const scan = { ...createDocumentScan({ id, title: id, createdAt }), ocrText };
  await context.services.fileStorage.writeBytes(`${getScanDirectory(id)}/1.jpg`, Uint8Array.of(1));
  await writeScans(context, (transaction) => insertScan(transaction, scan));
}

export async function listScanTitles(context, filter = {}) {
  const scans = await listScans(context.database, { type: null, query: '', ...filter }, 2000);
  return scans.map((scan) => scan.title);
}
