import { strToU8 } from 'fflate';

import type { ByteSink } from '../byteSink';

/** The second line marks the file as binary. */
const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';

/** Writes numbered objects as they come, and keeps only their offsets. */
export interface ObjectWriter {
  /** Returns a reference, as `3 0 R`, for an object that is written later. */
  reserveReference(): string;
  /** Returns the object's reference. */
  writeDictionary(entries: string, reference?: string): Promise<string>;
  writeStream(entries: string, data: Uint8Array | string): Promise<string>;
  writeTrailer(entries: string): Promise<void>;
}

export function createObjectWriter(sink: ByteSink): ObjectWriter {
  const offsets = new Map<string, number>();
  let byteCount = 0;

  async function writeData(data: Uint8Array | string): Promise<void> {
    const bytes = typeof data === 'string' ? strToU8(data, true) : data;
    byteCount += bytes.length;
    await sink.write(bytes);
  }

  function reserveReference(): string {
    const reference = `${offsets.size + 1} 0 R`;
    offsets.set(reference, 0);
    return reference;
  }

  async function writeObject(reference: string, parts: (Uint8Array | string)[]): Promise<string> {
    if (byteCount === 0) await writeData(HEADER);
    offsets.set(reference, byteCount);
    for (const part of [reference.replace('R', 'obj\n'), ...parts, '\nendobj\n']) {
      await writeData(part);
    }
    return reference;
  }

  return {
    reserveReference,
    writeDictionary: (entries, reference = reserveReference()) =>
      writeObject(reference, [`<< ${entries} >>`]),
    writeStream: (entries, data) =>
      writeObject(reserveReference(), [
        `<< ${entries} /Length ${data.length} >>\nstream\n`,
        data,
        '\nendstream',
      ]),
    writeTrailer(entries) {
      const entryCount = offsets.size + 1;
      const rows = [...offsets.values()].map(
        (offset) => `${String(offset).padStart(10, '0')} 00000 n \n`,
      );
      return writeData(
        `xref\n0 ${entryCount}\n0000000000 65535 f \n${rows.join('')}` +
          `trailer\n<< /Size ${entryCount} ${entries} >>\nstartxref\n${byteCount}\n%%EOF\n`,
      );
    },
  };
}
