// The `KEY:value;KEY:value;;` syntax of WIFI, MECARD and MATMSG, whose escapes vCard shares.

/** Splits at each character of `separators` that no backslash escapes. Escapes are kept. */
export function splitUnescaped(text: string, separators: string): string[] {
  const parts = [];
  let startIndex = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '\\') {
      index++;
    } else if (separators.includes(text[index])) {
      parts.push(text.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  return [...parts, text.slice(startIndex)];
}

/** A backslash before any other character is literal: some generators escape nothing. */
export function unescapeValue(value: string): string {
  return value.replace(/\\([\\;,:"])/g, '$1');
}

/** Maps each upper-case key to its values, which are still escaped. */
export type DelimitedRecord = Map<string, string[]>;

/**
 * Returns null unless `text` is `scheme`, a colon and at least one entry. A segment without a key
 * follows an unescaped semicolon, so it continues the previous value. `keys` are recognized in any
 * case, and other keys only in upper case.
 */
export function parseRecord(text: string, scheme: string, keys: string[]): DelimitedRecord | null {
  const prefix = new RegExp(`^${scheme}:`, 'i').exec(text);
  if (!prefix) return null;
  const record: DelimitedRecord = new Map();
  let values: string[] | undefined;
  let separators = '';
  for (const segment of splitUnescaped(text.slice(prefix[0].length), ';')) {
    separators += ';';
    if (segment.trim() === '') continue;
    const entry = /^\s*([a-z][a-z0-9-]*):([^]*)$/i.exec(segment);
    const key = entry?.[1].toUpperCase() ?? '';
    if (entry && (keys.includes(key) || segment.startsWith(key))) {
      values = record.get(key) ?? [];
      record.set(key, values);
      values.push(entry[2]);
    } else if (values) {
      values[values.length - 1] += separators + segment;
    } else {
      return null;
    }
    separators = '';
  }
  return record.size > 0 ? record : null;
}

export function readValues(record: DelimitedRecord, ...keys: string[]): string[] {
  return keys.flatMap((key) => record.get(key) ?? []).map((value) => unescapeValue(value).trim());
}
