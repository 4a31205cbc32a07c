import { decodeBytes, decodeHexEscapes, decodeLatin1 } from './charsets';
import { splitUnescaped } from './delimitedText';
import { createFields, type FieldParser } from './payload';

/** `group.NAME;PARAMETERS:value`. A quoted parameter can contain a colon. */
const CONTENT_LINE = /^(?:[\w-]+\.)?([\w-]+)(;(?:"[^"]*"|[^":])*)?:([^]*)$/;
const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;

interface Property {
  name: string;
  /** Null when its charset cannot be decoded. */
  value: string | null;
}

function unfoldLines(text: string): string[] {
  const physicalLines = text.split(/\r\n|\r|\n/);
  // A card that was indented as a whole has no folded lines.
  if (/^[ \t]+END:VCARD/i.test(physicalLines[physicalLines.length - 1])) {
    return physicalLines.map((line) => line.trimStart());
  }
  // Version 2.1 folds at existing white space; later versions insert a character.
  const foldLength = /^VERSION:\s*2\.1/im.test(text) ? 0 : 1;
  const lines: string[] = [];
  for (const line of physicalLines) {
    const lastIndex = lines.length - 1;
    const previousLine = lines[lastIndex] ?? '';
    if (previousLine.endsWith('=') && QUOTED_PRINTABLE_LINE.test(previousLine)) {
      lines[lastIndex] = previousLine.slice(0, -1) + line;
    } else if (/^[ \t]/.test(line)) {
      lines[lastIndex] += line.slice(foldLength);
    } else {
      lines.push(line);
    }
  }
  return lines;
}

function decodeValue(value: string, parameters: string): string | null {
  if (!/QUOTED-PRINTABLE/i.test(parameters)) return value;
  const charset = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1] ?? 'UTF-8';
  if (/^(utf-?8|(us-)?ascii)$/i.test(charset)) return decodeHexEscapes(value, '=', decodeBytes);
  const isLatin1 = /^(iso-?8859-1|latin-?1|(windows-|cp)1252)$/i.test(charset);
  return isLatin1 ? decodeHexEscapes(value, '=', decodeLatin1) : null;
}

function parseProperty(line: string): Property[] {
  const match = CONTENT_LINE.exec(line);
  if (!match) return [];
  const [, name, parameters = '', value] = match;
  return [{ name: name.toUpperCase(), value: decodeValue(value, parameters) }];
}

function unescapeText(value: string): string {
  return value
    .replace(/\\([\\;,:n])/gi, (_, character) => (/n/i.test(character) ? '\n' : character))
    .trim();
}

function splitComponents(value: string): string[] {
  return splitUnescaped(value, ';').map(unescapeText);
}

function joinComponents(value: string): string {
  return splitComponents(value).filter(Boolean).join(', ');
}

function formatStructuredName(value: string): string {
  const [family, given, additional, prefix, suffix] = splitComponents(value);
  return [prefix, given, additional, family, suffix].filter(Boolean).join(' ');
}

/** Reads one card of version 2.1, 3.0 or 4.0. */
export const parseVcard: FieldParser = (text) => {
  if (!/^BEGIN:VCARD\s/i.test(text)) return null;
  const properties = unfoldLines(text).flatMap(parseProperty);
  const cardCount = properties.filter(({ name }) => name === 'BEGIN').length;
  if (cardCount > 1 || properties.some(({ value }) => value === null)) return null;

  const readValues = (propertyName: string, format = unescapeText) =>
    properties.filter(({ name }) => name === propertyName).map(({ value }) => format(value ?? ''));
  return createFields({
    name: [...readValues('FN'), ...readValues('N', formatStructuredName)].find(Boolean),
    organization: readValues('ORG', joinComponents),
    jobTitle: readValues('TITLE'),
    phone: readValues('TEL').map((value) => value.replace(/^tel:/i, '')),
    email: readValues('EMAIL').map((value) => value.replace(/^mailto:/i, '')),
    address: readValues('ADR', joinComponents),
    website: readValues('URL'),
    note: readValues('NOTE'),
  });
};
