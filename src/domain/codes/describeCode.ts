import type { CodeFormat } from '../codeFormat';
import { createExcerpt } from '../scan';
import type { ParsedCode, PayloadType } from './payload';

export const FORMAT_LABELS: Record<CodeFormat, string> = {
  qr: 'QR code',
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upca: 'UPC-A',
  code128: 'Code 128',
  code39: 'Code 39',
};

export const TYPE_LABELS: Record<PayloadType, string> = {
  link: 'Link',
  wifi: 'Wi-Fi',
  contact: 'Contact',
  email: 'Email',
  phone: 'Phone',
  sms: 'Text message',
  geo: 'Location',
  product: 'Product',
  text: 'Text',
};

/** Line breaks, tabs and the joiners and tags that emoji and Persian need are not matched. */
const INVISIBLE_CHARACTERS =
  /(?![\n\t\u200C\u200D\u{E0020}-\u{E007F}])[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

/** Where a Wi-Fi password may begin, in a malformed code, in plain text or inside a link. */
const PASSWORD_START =
  /(?:wi-?fi|wlan)\s*(?:[:;]|%3a|[stp]:)|;\s*p:|p:(?=[^]{0,200};\s*[st]:)|password\s*[:=]/i;

/** Writes characters that could hide or reorder text as `<U+202E>`. */
export function escapeInvisibleCharacters(text: string): string {
  return text.replace(/\r\n/g, '\n').replace(INVISIBLE_CHARACTERS, (character) => {
    const hex = character.codePointAt(0)!.toString(16).toUpperCase();
    return `<U+${hex.padStart(4, '0')}>`;
  });
}

function removePassword(text: string): string {
  const index = text.search(PASSWORD_START);
  return index < 0 ? text : text.slice(0, index);
}

/** Whether the payload stays hidden until the user asks to see it. */
export function mayContainPassword(code: ParsedCode): boolean {
  if (code.type === 'wifi') return code.fields.some(({ name }) => name === 'password');
  return code.type === 'text' && PASSWORD_START.test(code.text);
}

/** Returns the texts that may be listed and searched, with the most descriptive first. */
function getPublicTexts(code: ParsedCode): string[] {
  const values = code.fields.map(({ value }) => value);
  if (code.type === 'wifi') return values.slice(0, 1);
  if (code.link) return [code.link.host, removePassword(code.text)];
  return (values.length > 0 ? values : [code.text]).map(removePassword);
}

/** One line that never holds a Wi-Fi password. */
export function getCodeTitle(code: ParsedCode): string {
  const title = createExcerpt(escapeInvisibleCharacters(getPublicTexts(code)[0]));
  if (title) return title;
  return mayContainPassword(code) ? 'Hidden details' : TYPE_LABELS[code.type];
}

/** What search may find: never a Wi-Fi password. Phone numbers are also there as bare digits. */
export function getCodeSearchText(code: ParsedCode): string {
  const phoneDigits = code.fields
    .filter(({ name }) => name === 'phone')
    .map(({ value }) => value.replace(/[^\d+]/g, ''));
  // The leading zero makes a UPC-A code findable by its EAN-13 number too.
  const ean13 = code.type === 'product' && code.format === 'upca' ? [`0${code.text}`] : [];
  return [...getPublicTexts(code), ...phoneDigits, ...ean13].join('\n');
}
