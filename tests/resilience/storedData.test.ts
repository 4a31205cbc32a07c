import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createAppContext } from '@/application/appContext';
import { getActivePreset } from '@/application/preferences';
import { recoverAfterLaunch } from '@/application/recoverAfterLaunch';
import { captureTable } from '@/data/captureRepository';
import { editTable } from '@/data/editRepository';
import { scanPageTable } from '@/data/scanPageRepository';
import { findScan, listScans } from '@/data/scanRepository';
import { getCapturePaths } from '@/domain/capture';
import { getPagePaths } from '@/domain/documents/page';
import { createNodeServices } from '@dev/node/createNodeServices';
import { openNodeSqlite } from '@dev/node/nodeSqlite';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version-5');

let temporaryDirectory;
let connection;
let context;

beforeAll(async () => {
  temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'jotlens-fixture-'));
  const databasePath = path.join(temporaryDirectory, 'jotlens.db');
  fs.copyFileSync(path.join(FIXTURE_DIRECTORY, 'database/jotlens.db'), databasePath);
  connection = openNodeSqlite(databasePath);
  const services = createNodeServices({ library: 'granted' }, connection);

  const storageDirectory = path.join(FIXTURE_DIRECTORY, 'storage');
  for (const entry of fs.readdirSync(storageDirectory, { recursive: true })) {
    const filePath = path.join(storageDirectory, entry);
    if (!fs.statSync(filePath).isFile()) continue;
    services.fileStorage.files.set(
      entry.replaceAll(path.sep, '/'),
      new Uint8Array(fs.readFileSync(filePath)),
    );
  }
  context = await createAppContext(services);
  await recoverAfterLaunch(context);
});

afterAll(async () => {
  await connection.closeAsync();
  fs.rmSync(temporaryDirectory, { recursive: true });
});

const searchScans = (query) => listScans(context.database, { type: null, query }, 10);

test('every capture opens, and the unexported recording becomes one', async () => {
  expect(await captureTable.select(context.database, 'ORDER BY createdAt')).toMatchObject([
    {
      kind: 'photo',
      latitude: -0.5,
      proSettings: { iso: 200 },
      watermarkText: { note: 'Site A 工地' },
    },
    { kind: 'burst_frame', status: 'pending' },
    { kind: 'motion' },
    { kind: 'video' },
    { kind: 'video' },
    { isEdit: true },
  ]);
});

test('the stored files are exactly those that rows refer to', async () => {
  const paths = [
    ...(await captureTable.select(context.database)).flatMap(getCapturePaths),
    ...(await scanPageTable.select(context.database)).flatMap(getPagePaths),
  ];

  expect([...context.services.fileStorage.files.keys()].sort()).toEqual(paths.sort());
});

test('the settings and the active preset open', () => {
  const preferences = context.preferences.getState();

  expect(preferences.settings).toMatchObject({ saveLocation: true, timerSeconds: 3 });
  expect(getActivePreset(preferences)).toMatchObject({ name: 'Baustelle Müller', showPlace: true });
});

test('the edit opens', async () => {
  expect(await editTable.select(context.database)).toMatchObject([{ brightness: 30 }]);
});

test('the code is found and opens', async () => {
  const [{ id }] = await searchScans('menu');

  expect(await findScan(context.database, id)).toMatchObject({
    payload: 'https://example.org/menu',
  });
});

test('the document is found by its text', async () => {
  expect(await searchScans('scaffold')).toMatchObject([
    { title: 'Inspection report', pageCount: 1 },
  ]);
});
