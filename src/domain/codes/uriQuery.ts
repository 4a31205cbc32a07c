import { decodeHexEscapes } from './charsets';

export function decodePercentEscapes(text: string): string {
  return decodeHexEscapes(text, '%');
}

/**
 * Maps lower-case names to decoded values. An ampersand that no `name=` follows is part of the
 * value, since many generators encode nothing.
 */
export function parseQuery(query = ''): Map<string, string> {
  const parameters = new Map<string, string>();
  for (const parameter of query.split(/&(?=[\w-]+=)/)) {
    const match = /^&?([\w-]+)=([^]*)$/.exec(parameter);
    if (match) parameters.set(match[1].toLowerCase(), decodePercentEscapes(match[2]));
  }
  return parameters;
}
