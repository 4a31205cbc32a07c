'worklet';

export function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function hasAsciiAt(bytes: Uint8Array, offset: number, text: string): boolean {
  return text.split('').every((character, i) => bytes[offset + i] === character.charCodeAt(0));
}
