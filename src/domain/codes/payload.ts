import type { CodeFormat } from '../codeFormat';

export const PAYLOAD_TYPES = [
  'link',
  'wifi',
  'contact',
  'email',
  'phone',
  'sms',
  'geo',
  'product',
  'text',
] as const;
export type PayloadType = (typeof PAYLOAD_TYPES)[number];

export type FieldName =
  | 'ssid'
  | 'password'
  | 'security'
  | 'visibility'
  | 'eapMethod'
  | 'phase2Method'
  | 'identity'
  | 'anonymousIdentity'
  | 'name'
  | 'organization'
  | 'jobTitle'
  | 'phone'
  | 'email'
  | 'address'
  | 'website'
  | 'note'
  | 'cc'
  | 'bcc'
  | 'subject'
  | 'message'
  | 'coordinates'
  | 'place';

export interface PayloadField {
  name: FieldName;
  value: string;
}

/** Returns null when the text is not in the parser's format, or is malformed. */
export type FieldParser = (text: string) => PayloadField[] | null;

export interface Link {
  /** Printable ASCII. It is both shown and opened. */
  url: string;
  host: string;
  /** The index of `host` in `url`. */
  hostIndex: number;
  hasCredentials: boolean;
}

export interface ParsedCode {
  type: PayloadType;
  format: CodeFormat;
  /** What is shown and copied. */
  text: string;
  /** Null unless the code can be opened. */
  link: Link | null;
  /** In display order. A name can repeat. */
  fields: PayloadField[];
}

/** Returns a field for each value that is not empty, in the order of the keys. */
export function createFields(
  values: Partial<Record<FieldName, string | (string | undefined)[]>>,
): PayloadField[] {
  return Object.entries(values).flatMap(([name, candidates]) =>
    [candidates].flat().flatMap((value) => (value ? { name: name as FieldName, value } : [])),
  );
}
