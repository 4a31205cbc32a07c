import { URL as NodeUrl } from 'node:url';

import fc from 'fast-check';

import { parseCode } from './parseCode';

const parseLink = (payload) => parseCode('qr', payload).link;

test.each([
  ['HTTPS://EXAMPLE.COM/AbC', 'https://example.com/AbC', 'example.com'],
  [' \thttps://example.com/a \r\n', 'https://example.com/a', 'example.com'],
  ['\uFEFFhttp://example.com\0', 'http://example.com/', 'example.com'],
  ['https://bank.example@evil.example', 'https://bank.example@evil.example/', 'evil.example'],
  ['https://a.example:x@y@b.example', 'https://a.example:x%40y@b.example/', 'b.example'],
  ['https://a.example\\@b.example', 'https://a.example/@b.example', 'a.example'],
  ['https://\u0430pple.com', 'https://xn--pple-43d.com/', 'xn--pple-43d.com'],
  ['https://%D0%B0pple.com', 'https://xn--pple-43d.com/', 'xn--pple-43d.com'],
  ['https://faß.example/ü', 'https://xn--fa-hia.example/%C3%BC', 'xn--fa-hia.example'],
  ['https://a.example/\u202Egpj.exe', 'https://a.example/%E2%80%AEgpj.exe', 'a.example'],
  ['https://a.example:8443/a b.pdf', 'https://a.example:8443/a%20b.pdf', 'a.example'],
  ['https://a.example/?q=a|b%20c%#x#', 'https://a.example/?q=a%7Cb%20c%25#x%23', 'a.example'],
  ['http://[2001:db8::1]/', 'http://[2001:db8::1]/', '[2001:db8::1]'],
])('%j opens %s', (payload, url, host) => {
  expect(parseLink(payload)).toMatchObject({ url, host });
});

test('the emphasised host is the real one when the user name repeats it', () => {
  const link = parseLink('https://a.example@a.example/');

  expect(link).toMatchObject({ hostIndex: 'https://a.example@'.length, hasCredentials: true });
});

test.each([
  'javascript:alert(1)',
  'javascript://example.com/%0Aalert(1)//https://example.com',
  'intent://scan/#Intent;scheme=https;end',
  'file:///notes.txt',
  'data:text/html,hello',
  'tel:+15550100',
  'www.example.com',
  'httpx://example.com',
  'ht\ntps://example.com',
  'https://',
  'https://exa\u202Emple.com',
  'https://example.com is the site',
  'https://example.com/\nCall us',
  'See https://example.com',
])('%j can only be copied', (payload) => {
  expect(parseCode('qr', payload)).toMatchObject({ link: null, text: payload });
});

test('another URL parser reads the shown host from any address that can be opened', () => {
  const token = fc.constantFrom(...'ab1.-@:/\\?#%[]|^ "\u0430ü。', '%2f', '%41', '.example');
  const address = fc.string({ unit: token, minLength: 1 }).map((text) => `https://${text}`);

  fc.assert(
    fc.property(address, (payload) => {
      const link = parseLink(payload);
      fc.pre(link !== null);
      expect(link.url).toMatch(/^https:\/\/[!-~]+$/);
      expect(link.url.startsWith(link.host, link.hostIndex)).toBe(true);
      expect(new NodeUrl(link.url)).toMatchObject({ href: link.url, hostname: link.host });
    }),
    { numRuns: 500 },
  );
});
