// The global `URL` of the phone does no IDNA, so a look-alike host would be shown as typed.
import { URL } from 'whatwg-url-minimum';

import type { Link } from './payload';

const HOST = /^(?:[a-z0-9._-]+|\[[0-9a-f:]+\])$/;
/** Characters that the URL Standard keeps, but that iOS would encode again when it opens them. */
const NON_RFC_3986_CHARACTERS = /[[\\\]^`{|}#]|%(?![0-9a-f]{2})/gi;

function encodeStrictly(component: string): string {
  return component.replace(NON_RFC_3986_CHARACTERS, (character) => encodeURIComponent(character));
}

/** Returns null unless all of `text` is one http or https address. */
export function parseLink(text: string): Link | null {
  // The parser would drop tabs and line breaks, and join the following text to the address.
  if (!/^https?:\/\/[^\t\r\n]+$/i.test(text)) return null;
  const url = URL.parse(text);
  if (!url || !HOST.test(url.hostname)) return null;

  const userInfo = url.password ? `${url.username}:${url.password}` : url.username;
  const prefix = `${url.protocol}//${userInfo ? `${userInfo}@` : ''}`;
  const resource = url.href.slice(prefix.length + url.host.length);
  const [pathAndQuery, ...fragmentParts] = resource.split('#');
  const fragment = fragmentParts.length > 0 ? `#${encodeStrictly(fragmentParts.join('#'))}` : '';
  const encodedPrefix = encodeStrictly(prefix);
  return {
    url: encodedPrefix + url.host + encodeStrictly(pathAndQuery) + fragment,
    host: url.hostname,
    hostIndex: encodedPrefix.length,
    hasCredentials: userInfo !== '',
  };
}
