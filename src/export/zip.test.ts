import { randomBytes } from 'node:crypto';

import { readZip } from '@tests/support/readZip';

import { createZipWriter } from './zip';

const TIME = { epochMs: Date.parse('2027-01-11T08:41:06Z'), utcOffsetMinutes: 60 };

async function createArchive(name, parts, time = TIME) {
  const chunks = [];
  const zip = createZipWriter({ write: async (bytes) => void chunks.push(bytes) });
  const file = zip.addFile(name, time);
  for (const part of parts) await file.write(part);
  await zip.finish();
  return Buffer.concat(chunks);
}

test.each([0, 1, 65_535, 65_536, 200_000])('two chunks of %i bytes are read back', async (size) => {
  const parts = [randomBytes(size), randomBytes(size)];
  const files = readZip(await createArchive('工地.jpg', parts));
  expect(files.get('工地.jpg').equals(Buffer.concat(parts))).toBe(true);
});

test('the modification time is the wall-clock time of the capture', async () => {
  const time = (await createArchive('a.jpg', [])).readUInt16LE(10);
  expect([time >> 11, (time >> 5) & 63, (time & 31) * 2]).toEqual([9, 41, 6]);
});

test('a time before 1980 does not fail the archive', async () => {
  const archive = await createArchive('a.jpg', [], { epochMs: 0, utcOffsetMinutes: -720 });
  expect([...readZip(archive).keys()]).toEqual(['a.jpg']);
});
