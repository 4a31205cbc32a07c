import { createFields, type FieldParser } from './payload';
import { decodePercentEscapes, parseQuery } from './uriQuery';

/** Allows separators, service codes such as `*100#`, extensions and vanity letters. */
function isPhoneNumber(text: string): boolean {
  return /^[+*#(\d][\w\s()+*#.,;=/-]*$/.test(text) && /\d/.test(text) && !/[\r\n]/.test(text);
}

export const parseTel: FieldParser = (text) => {
  const match = /^tel:(?:\/\/)?([^]*)$/i.exec(text);
  const phone = decodePercentEscapes(match?.[1] ?? '').trim();
  return isPhoneNumber(phone) ? createFields({ phone }) : null;
};

/** `SMSTO:number:message`, or `sms:number?body=message`, which iOS writes with `&` or `;`. */
export const parseSms: FieldParser = (text) => {
  const match = /^[sm]ms(?:to)?:(?:\/\/)?([^:?&;]*)(?::([^]*)|[?&;]+([^]*))?$/i.exec(text);
  if (!match) return null;
  const [, recipients, plainMessage, query] = match;
  const phones = decodePercentEscapes(recipients)
    .split(',')
    .map((phone) => phone.trim())
    .filter(Boolean);
  if (!phones.every(isPhoneNumber)) return null;
  return createFields({ phone: phones, message: plainMessage ?? parseQuery(query).get('body') });
};
