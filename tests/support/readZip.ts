import { crc32, inflateRawSync } from 'node:zlib';

/** Reads an archive through its central directory with zlib, and checks each size and CRC. */
export function readZip(bytes: Uint8Array): Map<string, Buffer> {
  const archive = Buffer.from(bytes);
  const endRecord = archive.subarray(-22);
  expect(endRecord.readUInt32LE(0)).toBe(0x06054b50);
  const files = new Map();
  let offset = endRecord.readUInt32LE(16);
  for (let index = 0; index < endRecord.readUInt16LE(10); index++) {
    const header = archive.subarray(offset);
    const nameEnd = 46 + header.readUInt16LE(28);
    const localHeader = archive.subarray(header.readUInt32LE(42));
    const dataStart = 30 + localHeader.readUInt16LE(26) + localHeader.readUInt16LE(28);
    const data = inflateRawSync(
      localHeader.subarray(dataStart, dataStart + header.readUInt32LE(20)),
    );
    expect([header.readUInt16LE(10), header.readUInt32LE(16), header.readUInt32LE(24)]).toEqual([
      8,
      crc32(data),
      data.length,
    ]);
    files.set(header.toString('utf8', 46, nameEnd), data);
    offset += nameEnd + header.readUInt16LE(30) + header.readUInt16LE(32);
  }
  return files;
}

/** Parses RFC 4180 text after its byte order mark. */
export function readCsv(bytes: Uint8Array): string[][] {
  const text = Buffer.from(bytes).toString('utf8');
  expect(text[0]).toBe('\uFEFF');
  const rows = [[]];
  const fields = text.slice(1).matchAll(/(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/gy);
  for (const [, quoted, plain, separator] of fields) {
    rows.at(-1).push(plain ?? quoted.replaceAll('""', '"'));
    if (separator !== ',') rows.push([]);
  }
  return rows.slice(0, -1);
}
