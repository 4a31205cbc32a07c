import { parseRecord, splitUnescaped, unescapeValue } from './delimitedText';
import { createFields, type FieldParser } from './payload';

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

/** Hex values stay as written: `CAFE` is a name, and phones accept a hex key as a password. */
export const parseWifi: FieldParser = (text) => {
  const record = parseRecord(text, 'WIFI');
  if (!record) return null;
  // A repeated key, or stray text after any value but the password, may be a part of the password.
  const isAmbiguous = [...record].some(
    ([key, values]) =>
      values.length > 1 || (key !== 'P' && splitUnescaped(values[0], ';').length > 1),
  );
  const readValue = (key: string) => unquoteValue(record.get(key)?.[0] ?? '');
  if (isAmbiguous || readValue('S') === '') return null;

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
