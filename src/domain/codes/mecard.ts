import { parseRecord, readValues, splitUnescaped, unescapeValue } from './delimitedText';
import { createFields, type FieldParser } from './payload';

const KEYS = 'N ORG TITLE TEL TEL-AV EMAIL ADR URL NOTE MEMORY BDAY NICKNAME SOUND'.split(' ');

function splitComponents(value: string): string[] {
  return splitUnescaped(value, ',;')
    .map((component) => unescapeValue(component).trim())
    .filter(Boolean);
}

/** `N` is `family,given`, or a whole name. */
function formatName(value: string): string {
  const [familyName, givenName, ...otherNames] = splitComponents(value);
  return [givenName, familyName, ...otherNames].filter(Boolean).join(' ');
}

export const parseMecard: FieldParser = (text) => {
  const record = parseRecord(text, 'MECARD', KEYS);
  if (!record) return null;
  return createFields({
    name: record.get('N')?.map(formatName),
    organization: readValues(record, 'ORG'),
    jobTitle: readValues(record, 'TITLE'),
    phone: readValues(record, 'TEL', 'TEL-AV'),
    email: readValues(record, 'EMAIL'),
    address: record.get('ADR')?.map((value) => splitComponents(value).join(', ')),
    website: readValues(record, 'URL'),
    note: readValues(record, 'NOTE', 'MEMORY'),
  });
};
