import { saveCodeScan } from '@/application/scans/saveCodeScan';
import { createDocumentScan, MAX_SCAN_COUNT } from '@/domain/scan';
import { createTestContext, listFilePaths } from '@tests/support/testContext';
import { listScanTitles, saveTestDocument } from '@tests/support/testScans';

import { countScans, findScan, insertScan, listScans, updateDocumentScan } from './scanRepository';

describe('search', () => {
  let context;
  beforeAll(async () => {
    context = await createTestContext();
    const texts = {
      german: 'Müller, Hauptstraße',
      russian: 'Москва, ёлка',
      greek: 'ΟΔΟΣ Αθήνας',
      turkish: 'İstanbul ılık',
      polish: 'Łódź',
      vietnamese: 'Đà Nẵng',
      arabic: 'أَحْمَد',
      hebrew: 'שָׁלוֹם',
      hindi: 'किताब',
      wide: 'ＡＢＣ１２ ｶﾒﾗ',
      percent: '100% a_b it’s [x*]',
      decoy: '1000 axb कताब',
    };
    for (const [id, ocrText] of Object.entries(texts)) {
      await saveTestDocument(context, id, { ocrText });
    }
    await saveCodeScan(context, { format: 'qr', payload: 'tel:+44 20 7946' });
  });

  test.each([
    ['muller', 'german'],
    ['MU\u0308LLER', 'german'],
    [' STRASSE  müller ', 'german'],
    ['МОСКВА', 'russian'],
    ['елка', 'russian'],
    ['οδοσ ΑΘΗΝΑΣ', 'greek'],
    ['istanbul ILIK', 'turkish'],
    ['lodz', 'polish'],
    ['da nang', 'vietnamese'],
    ['احمد', 'arabic'],
    ['שלום', 'hebrew'],
    ['किताब', 'hindi'],
    ['abc12 カメラ', 'wide'],
    ['100%', 'percent'],
    ['a_b', 'percent'],
    ["'", 'percent'],
    ['[x*]', 'percent'],
    ['*', 'percent'],
    ['44207946', '+44 20 7946'],
  ])('for %j finds only %s', async (query, title) => {
    expect(await listScanTitles(context, { query })).toEqual([title]);
  });

  test('is combined with the type filter', async () => {
    expect(await listScanTitles(context, { type: 'code' })).toEqual(['+44 20 7946']);
    expect(await listScanTitles(context, { type: 'code', query: 'muller' })).toEqual([]);
  });
});

test('an update of a document replaces its preview and what search finds', async () => {
  const context = await createTestContext();
  await saveTestDocument(context, 'lease', { ocrText: 'Rent' });

  await context.database.write([], (transaction) =>
    updateDocumentScan(transaction, 'lease', { ocrText: '\nDeposit\n1800' }),
  );

  expect((await findScan(context.database, 'lease')).preview).toBe('Deposit 1800');
  expect(await listScanTitles(context, { query: 'lease deposit' })).toEqual(['lease']);
  expect(await listScanTitles(context, { query: 'rent' })).toEqual([]);
});

test('a list row does not hold the full text', async () => {
  const context = await createTestContext();
  await saveTestDocument(context, 'lease', { ocrText: 'Rent '.repeat(4000) });

  const rows = await listScans(context.database, { type: null, query: 'rent' }, 1);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows).length).toBeLessThan(400);
});

test('a payload with U+0000 is stored whole', async () => {
  const context = await createTestContext();

  const { id } = await saveCodeScan(context, { format: 'qr', payload: 'a\0b' });

  expect((await findScan(context.database, id)).payload).toBe('a\0b');
});

test('an insert into a full history removes the oldest scan and its files, never itself', async () => {
  const context = await createTestContext();
  await saveTestDocument(context, 'oldest', { epochMs: 5000 });
  await context.database.write([], async (transaction) => {
    for (let index = 1; index < MAX_SCAN_COUNT; index++) {
      const createdAt = new Date(5000 + index).toISOString();
      await insertScan(transaction, createDocumentScan({ id: `${index}`, title: '', createdAt }));
    }
  });
  expect(await findScan(context.database, 'oldest')).not.toBeNull();

  await saveTestDocument(context, 'clock-set-back', { epochMs: 0 });

  expect(await countScans(context.database)).toBe(MAX_SCAN_COUNT);
  expect(await findScan(context.database, 'oldest')).toBeNull();
  expect(listFilePaths(context)).toEqual(['scans/clock-set-back/1.jpg']);
});
