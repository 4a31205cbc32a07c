/** Where a streamed format writes. A `FileWriter` is one. */
export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
}
