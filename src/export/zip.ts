import { Zip, ZipPassThrough } from 'fflate';

import { clamp } from '@/domain/geometry';
import { formatTime, type ZonedTime } from '@/domain/time';

import { concatenateBytes } from './bytes';
import type { ByteSink } from './byteSink';

/** Await each call before the next. Only the current chunk is in memory. */
export interface ZipWriter {
  /** Ends the previous file. Returns the sink for the contents of the new one. */
  addFile(name: string, modifiedAt: ZonedTime): ByteSink;
  /** Completes the archive. The caller closes the sink. */
  finish(): Promise<void>;
}

const DEFLATE_METHOD = 8;
const MAX_BLOCK_BYTE_COUNT = 0xffff;
const TIME_RANGE_MS = [Date.UTC(1980, 0, 3), Date.UTC(2099, 0, 1)] as const;

function createBlockHeader(byteCount: number, isFinal: boolean) {
  return Uint8Array.of(Number(isFinal), byteCount, byteCount >> 8, ~byteCount, ~byteCount >> 8);
}

/**
 * Photos and videos do not compress, but streaming readers such as Java's `ZipInputStream` reject
 * a stored entry whose size follows its data. Uncompressed deflate blocks mark their own end.
 */
function createEntry(name: string): ZipPassThrough {
  const entry = new ZipPassThrough(name);
  return Object.assign(entry, {
    compression: DEFLATE_METHOD,
    process(chunk: Uint8Array<ArrayBuffer>, isFinal: boolean) {
      for (let offset = 0; offset < chunk.length; offset += MAX_BLOCK_BYTE_COUNT) {
        const block = chunk.subarray(offset, offset + MAX_BLOCK_BYTE_COUNT);
        entry.ondata(null, createBlockHeader(block.length, false), false);
        entry.ondata(null, block, false);
      }
      if (isFinal) entry.ondata(null, createBlockHeader(0, true), true);
    },
  });
}

/** A ZIP stores a wall-clock time within a limited range, which fflate reads in the local zone. */
function toLocalDate(time: ZonedTime): Date {
  const epochMs = clamp(time.epochMs, ...TIME_RANGE_MS);
  return new Date(formatTime({ ...time, epochMs }, "yyyy-MM-dd'T'HH:mm:ss"));
}

export function createZipWriter(sink: ByteSink): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  let currentEntry: ZipPassThrough | undefined;
  const endEntry = () => currentEntry?.push(new Uint8Array(), true);
  const flushChunks = () => sink.write(concatenateBytes(pendingChunks.splice(0)));

  return {
    addFile(name, modifiedAt) {
      endEntry();
      const entry = createEntry(name);
      entry.mtime = toLocalDate(modifiedAt);
      zip.add(entry);
      currentEntry = entry;
      return {
        write(bytes) {
          entry.push(bytes);
          return flushChunks();
        },
      };
    },
    finish() {
      endEntry();
      zip.end();
      return flushChunks();
    },
  };
}
