import { parseRecord, splitUnescaped, unescapeValue, type DelimitedRecord } from './delimitedText';
import { createFields, type FieldParser } from './payload';

const KEYS = ['S', 'P', 'T', 'H', 'R', 'K', 'E', 'I', 'A', 'PH2'];
const SECURITY_NAMES = new Map([
  ['NOPASS', 'None'],
  ['NONE', 'None'],
  ['WPA', 'WPA/WPA2'],
  ['SAE', 'WPA3'],
  ['WPA2-EAP', 'WPA2 Enterprise'],
  ['WPA3-EAP', 'WPA3 Enterprise'],
]);

/** Generators quote a value that could be read as hex. An escaped quote is part of the value. */
function unquoteValue(value: string): string {
  const parts = splitUnescaped(value, '"');
  const isQuoted = parts.length > 2 && parts[0] === '' && parts[parts.length - 1] === '';
  return unescapeValue(isQuoted ? value.slice(1, -1) : value);
}

/** Whether a lost, extra or escaped separator may have put the password into another field. */
function isPasswordAmbiguous(record: DelimitedRecord): boolean {
  return [...record].some(([key, [value, ...repeatedValues]]) => {
    if (repeatedValues.length > 0) return true;
    if (key === 'P') return false;
    const hasStrayText = splitUnescaped(value, ';').length > 1;
    return hasStrayText || (!record.has('P') && /p\s*[:=]|password/i.test(value));
  });
}

/** Hex values stay as written: `CAFE` is a name, and phones accept a hex key as a password. */
export const parseWifi: FieldParser = (text) => {
  const record = parseRecord(text, 'WIFI', KEYS);
  if (!record) return null;
  const readValue = (key: string) => unquoteValue(record.get(key)?.[0] ?? '');
  if (readValue('S') === '' || isPasswordAmbiguous(record)) return null;

  const securityType = readValue('T').trim().toUpperCase();
  // WPA3 networks write `T:WPA` and set the lowest bit of `R` to forbid WPA2.
  const isWpa3Only = securityType === 'WPA' && parseInt(readValue('R'), 16) % 2 === 1;
  const security = isWpa3Only ? 'WPA3' : (SECURITY_NAMES.get(securityType) ?? securityType);
  return createFields({
    ssid: readValue('S'),
    identity: readValue('I'),
    password: security === 'None' ? '' : readValue('P'),
    security,
    eapMethod: readValue('E'),
    phase2Method: readValue('PH2'),
    anonymousIdentity: readValue('A'),
    visibility: /^(true|yes|1)$/i.test(readValue('H').trim()) ? 'Hidden' : '',
  });
};
