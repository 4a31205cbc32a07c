import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findScan, updateDocumentScan } from '@/data/scanRepository';
import { createNodeServices } from '@dev/node/createNodeServices';
import { openNodeSqlite } from '@dev/node/nodeSqlite';
import { createTestContext, listFilePaths, relaunchApp } from '@tests/support/testContext';
import { listScanTitles, saveTestDocument } from '@tests/support/testScans';

import { createAppContext } from '../appContext';
import { beginScanDeletion, deleteAllScans, deleteScan } from './deleteScans';
import { saveCodeScan } from './saveCodeScan';

async function createContextWithDocument() {
  const context = await createTestContext();
  await saveTestDocument(context, 'lease', { ocrText: 'Rent 900' });
  return context;
}

test('undo restores the row, its search text and its files', async () => {
  const context = await createContextWithDocument();
  const expected = await findScan(context.database, 'lease');
  const deletion = await beginScanDeletion(context, 'lease');
  expect(await listScanTitles(context)).toEqual([]);

  await deletion.undo();
  await deletion.commit();
  await relaunchApp(context);

  expect(await findScan(context.database, 'lease')).toEqual(expected);
  expect(await listScanTitles(context, { query: 'rent' })).toEqual(['lease']);
  expect(listFilePaths(context)).toEqual(['scans/lease/1.jpg']);
});

test('a committed deletion removes the files and cannot be undone', async () => {
  const context = await createContextWithDocument();
  const deletion = await beginScanDeletion(context, 'lease');

  await deletion.commit();

  expect(await deletion.undo()).toBe(false);
  expect(listFilePaths(context)).toEqual([]);
});

test('a process end during the undo period leaves no row and no file', async () => {
  const context = await createContextWithDocument();
  await beginScanDeletion(context, 'lease');

  const relaunched = await relaunchApp(context);

  expect(await relaunched.database.select('SELECT id FROM scans')).toEqual([]);
  expect(listFilePaths(context)).toEqual([]);
});

test('files that could not be removed are removed at the next launch', async () => {
  const context = await createContextWithDocument();
  jest.spyOn(context.services.fileStorage, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
  await deleteAllScans(context);
  expect(listFilePaths(context)).toHaveLength(1);

  await relaunchApp(context);

  expect(listFilePaths(context)).toEqual([]);
});

test('deleted and replaced text is not in the database file', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'jotlens-'));
  const connection = openNodeSqlite(path.join(directory, 'jotlens.db'));
  const context = await createAppContext(createNodeServices({}, connection));
  const markers = ['quokka', 'axolotl', 'pangolin'];
  const findMarkers = () => {
    const contents = readdirSync(directory)
      .map((name) => path.join(directory, name))
      .filter((filePath) => statSync(filePath).isFile())
      .map((filePath) => readFileSync(filePath, 'latin1'));
    return markers.filter((marker) => contents.join().includes(marker));
  };
  try {
    const code = await saveCodeScan(context, { format: 'qr', payload: 'quokka' });
    await saveTestDocument(context, 'edited', { ocrText: 'axolotl '.repeat(2500) });
    await saveTestDocument(context, 'swiped', { ocrText: 'pangolin '.repeat(2000) });
    expect(findMarkers()).toEqual(markers);

    await deleteScan(context, code.id);
    await context.database.write([], (transaction) =>
      updateDocumentScan(transaction, 'edited', { ocrText: 'redacted' }),
    );
    await (await beginScanDeletion(context, 'swiped')).commit();

    expect(findMarkers()).toEqual([]);
  } finally {
    await connection.closeAsync();
    rmSync(directory, { recursive: true });
  }
});
