import fc from 'fast-check';

import { getCodeSearchText, getCodeTitle, mayContainPassword } from './describeCode';
import { parseCode } from './parseCode';

const parseFields = (payload) =>
  Object.fromEntries(parseCode('qr', payload).fields.map(({ name, value }) => [name, value]));

test.each([
  [String.raw`WIFI:S:A\;B;P:x\\;;`, 'A;B', 'x\\'],
  [String.raw`WIFI:P:x\\;T:WPA;S:A\;B;;`, 'A;B', 'x\\'],
  ['wifi:t:wpa;s:Home;p:Secret', 'Home', 'Secret'],
  ['\uFEFFWIFI:S:Home;P:Secret;;\r\n', 'Home', 'Secret'],
  ['WIFI:T:WPA; S:Home;\nP:Secret;H:;;', 'Home', 'Secret'],
  ['WIFI:S:"CAFE";P:"12345678";;', 'CAFE', '12345678'],
  ['WIFI:S:CAFE;T:WEP;P:4142434445;;', 'CAFE', '4142434445'],
  [String.raw`WIFI:S:\"a\";P:b\,c\:d;;`, '"a"', 'b,c:d'],
  ['WIFI:S: Home ;P: a b ;;', ' Home ', ' a b '],
  [String.raw`WIFI:S:Shop: 1;P:a\b:c;;d;;`, 'Shop: 1', 'a\\b:c;;d'],
  ['WIFI:S:Home;P:ab;x:y;X:extension;;', 'Home', 'ab;x:y'],
  ['WIFI:T:nopass;S:Open;P:None;;', 'Open', undefined],
  ['WIFI:S:Open;;', 'Open', undefined],
])('%j has the network %j and the password %j', (payload, ssid, password) => {
  const fields = parseFields(payload);

  expect([fields.ssid, fields.password]).toEqual([ssid, password]);
});

test.each([
  ['WIFI:T:SAE;S:a;P:b;;', { security: 'WPA3' }],
  ['WIFI:T:WPA;R:3;S:a;P:b;K:MDkwEw==;H:true;;', { security: 'WPA3', visibility: 'Hidden' }],
  [
    'WIFI:T:WPA2-EAP;S:a;E:TTLS;PH2:MSCHAPV2;A:anonymous;I:user;P:b;;',
    {
      security: 'WPA2 Enterprise',
      eapMethod: 'TTLS',
      phase2Method: 'MSCHAPV2',
      anonymousIdentity: 'anonymous',
      identity: 'user',
    },
  ],
])('%s has its security settings', (payload, expected) => {
  expect(parseFields(payload)).toEqual({ ssid: 'a', password: 'b', ...expected });
});

test('any escaped network and password are read back, in any order', () => {
  const value = fc.string({ unit: fc.constantFrom(...'\\;,:" SPaü'), minLength: 1 });
  const escapeValue = (text) => text.replace(/[\\;,:"]/g, '\\$&');

  fc.assert(
    fc.property(value, value, fc.boolean(), (ssid, password, isReversed) => {
      fc.pre(ssid.trim() !== '');
      const entries = [`S:${escapeValue(ssid)}`, 'T:WPA', `P:${escapeValue(password)}`];
      const payload = `WIFI:${(isReversed ? entries.reverse() : entries).join(';')};;`;
      expect(parseFields(payload)).toMatchObject({ ssid, password });
    }),
    { numRuns: 500 },
  );
});

describe('the title and search text', () => {
  const getPublicText = (code) => `${getCodeTitle(code)} ${getCodeSearchText(code)}`;

  test.each([
    'WIFI:S:Home;P:hunter2;;',
    'WIFI:P:hunter2;;',
    'WIFI:S:Home,P:hunter2',
    'WIFI:S:Home;hunter2;;',
    'WIFI:S:Home;P:a;S:hunter2;;',
    'WIFI:S:Home\\;P:hunter2;;',
    'WIFI;S:Home;P:hunter2;;',
    'P:hunter2;S:Home;;',
    'Welcome! Wi-Fi: Home / hunter2',
    'Network Home\nPassword: hunter2',
  ])('omit the password of %j, and the result hides it', (payload) => {
    const code = parseCode('qr', payload);

    expect(getPublicText(code)).not.toContain('hunter2');
    expect(mayContainPassword(code)).toBe(true);
  });

  test('omit a password inside a link', () => {
    const code = parseCode('qr', 'https://example.org/?qr=WIFI%3AS%3AHome%3BP%3Ahunter2');

    expect(getPublicText(code)).not.toContain('hunter2');
  });

  test.each(['WIFI:T:WPA;S:Home;P:hunter2;;', 'WIFI:P:hunter2;S:Home;T:WPA;;'])(
    'omit the password after any one-character corruption of %s',
    (payload) => {
      const corruptions = [...payload].flatMap((_, index) =>
        ['', ' ', ';', ':', '\\', 'S', '\n'].flatMap((character) => [
          payload.slice(0, index) + character + payload.slice(index),
          payload.slice(0, index) + character + payload.slice(index + 1),
        ]),
      );

      const leaks = corruptions.filter((text) =>
        getPublicText(parseCode('qr', text)).includes('hunter2'),
      );

      expect(leaks).toEqual([]);
    },
  );
});
