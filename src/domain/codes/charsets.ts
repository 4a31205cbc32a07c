/** The characters of the bytes 0x80 to 0x9F, which ISO 8859-1 leaves to control codes. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8DŽ\x8F\x90‘’“”•–—˜™š›œ\x9DžŸ';

/** Decodes as Windows-1252, the superset that writers of "ISO 8859-1" use in practice. */
export function decodeLatin1(bytes: Uint8Array): string {
  const decodeByte = (byte: number) =>
    WINDOWS_1252_CHARACTERS[byte - 0x80] ?? String.fromCharCode(byte);
  return Array.from(bytes, decodeByte).join('');
}

/** ISO 8859-1 is the QR default, but most generators write UTF-8 without declaring it. */
export function decodeBytes(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return decodeLatin1(bytes);
  }
}

/** Decodes each run of `%XX` (URIs) or `=XX` (quoted-printable). Other text stays as it is. */
export function decodeHexEscapes(text: string, prefix: '%' | '=', decode = decodeBytes): string {
  return text.replace(new RegExp(`(?:${prefix}[0-9a-f]{2})+`, 'gi'), (run) => {
    const hexBytes = run.split(prefix).slice(1);
    return decode(Uint8Array.from(hexBytes.map((hex) => parseInt(hex, 16))));
  });
}
