import { parseRecord, readValues } from './delimitedText';
import { createFields, type FieldParser, type PayloadField } from './payload';
import { decodePercentEscapes, parseQuery } from './uriQuery';

function splitAddresses(...lists: (string | undefined)[]): string[] {
  return lists.flatMap((list = '') => list.split(/[,;]/)).map((address) => address.trim());
}

function rejectInvalidAddresses(fields: PayloadField[]): PayloadField[] | null {
  return fields.some(({ name, value }) => name === 'email' && !value.includes('@')) ? null : fields;
}

export const parseMailto: FieldParser = (text) => {
  const match = /^mailto:(?:\/\/)?([^?]*)(?:\?([^]*))?$/i.exec(text);
  if (!match) return null;
  const query = parseQuery(match[2]);
  return rejectInvalidAddresses(
    createFields({
      email: splitAddresses(decodePercentEscapes(match[1]), query.get('to')),
      cc: splitAddresses(query.get('cc')),
      bcc: splitAddresses(query.get('bcc')),
      subject: query.get('subject'),
      message: query.get('body'),
    }),
  );
};

export const parseMatmsg: FieldParser = (text) => {
  const record = parseRecord(text, 'MATMSG', ['TO', 'SUB', 'BODY']);
  if (!record) return null;
  return rejectInvalidAddresses(
    createFields({
      email: splitAddresses(...readValues(record, 'TO')),
      subject: readValues(record, 'SUB'),
      message: readValues(record, 'BODY'),
    }),
  );
};

/** `SMTP:address:subject:message` */
export const parseSmtp: FieldParser = (text) => {
  const match = /^smtp:(?!\/\/)([^:]+)(?::([^:]*)(?::([^]*))?)?$/i.exec(text);
  if (!match) return null;
  return rejectInvalidAddresses(
    createFields({ email: splitAddresses(match[1]), subject: match[2], message: match[3] }),
  );
};
