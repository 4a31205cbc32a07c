import type { CodeFormat } from '../codeFormat';
import { parseMailto, parseMatmsg, parseSmtp } from './email';
import { parseGeo } from './geo';
import { parseLink } from './link';
import { parseMecard } from './mecard';
import type { FieldParser, ParsedCode, PayloadType } from './payload';
import { parseSms, parseTel } from './phone';
import { parseVcard } from './vcard';
import { parseWifi } from './wifi';

const FIELD_PARSERS: [PayloadType, FieldParser][] = [
  ['wifi', parseWifi],
  ['contact', parseVcard],
  ['contact', parseMecard],
  ['email', parseMailto],
  ['email', parseMatmsg],
  ['email', parseSmtp],
  ['phone', parseTel],
  ['sms', parseSms],
  ['geo', parseGeo],
];

function parseProduct(
  format: CodeFormat,
  text: string,
): Pick<ParsedCode, 'format' | 'text'> | null {
  if (format === 'ean8') return /^\d{8}$/.test(text) ? { format, text } : null;
  if (format !== 'ean13' && format !== 'upca') return null;
  // iOS reports UPC-A as EAN-13 with a leading zero; the bars are the same.
  if (/^0?\d{12}$/.test(text)) return { format: 'upca', text: text.slice(-12) };
  return /^\d{13}$/.test(text) ? { format: 'ean13', text } : null;
}

/** Never throws. A payload in no known format, or a malformed one, is whole and of type `text`. */
export function parseCode(format: CodeFormat, payload: string): ParsedCode {
  // `trim` also removes a byte order mark. Encoders written in C can append their terminator.
  const text = (payload.endsWith('\0') ? payload.slice(0, -1) : payload).trim();
  const code: ParsedCode = { type: 'text', format, text, link: null, fields: [] };

  const product = parseProduct(format, text);
  if (product) return { ...code, ...product, type: 'product' };
  const link = parseLink(text);
  if (link) return { ...code, type: 'link', link };
  for (const [type, parseFields] of FIELD_PARSERS) {
    const fields = parseFields(text);
    if (fields?.length) return { ...code, type, fields };
  }
  return { ...code, text: payload.replace(/^\uFEFF/, '') };
}
