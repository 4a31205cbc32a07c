import fc from 'fast-check';

import { CODE_FORMATS } from '../codeFormat';
import { escapeInvisibleCharacters, getCodeSearchText, getCodeTitle } from './describeCode';
import { parseCode } from './parseCode';

const createCard = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n');

function expectFields(payload, type, expected) {
  const code = parseCode('qr', payload);
  expect(code.fields.map(({ name, value }) => `${name}=${value}`)).toEqual(expected);
  expect(code).toMatchObject({ type, link: null });
}

test.each([
  [
    createCard('VERSION:3.0', 'N:Doe;J', 'FN:Jo Doe', 'TEL;TYPE=cell:+1 555', 'EMAIL:j@a.example'),
    ['name=Jo Doe', 'phone=+1 555', 'email=j@a.example'],
  ],
  [createCard('FN:', 'N:Doe;Jo;Q.;Dr;'), ['name=Dr Jo Q. Doe']],
  [createCard('VERSION:3.0', 'FN:Jo D', ' oe\\, PhD'), ['name=Jo Doe, PhD']],
  [createCard('VERSION:2.1', 'FN:Jo', ' Doe'), ['name=Jo Doe']],
  [
    createCard('VERSION:2.1', 'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=', '=BCller;J'),
    ['name=J Müller'],
  ],
  [createCard('FN;QUOTED-PRINTABLE;CHARSET=ISO-8859-1:M=FCller'), ['name=Müller']],
  [
    createCard('VERSION:4.0', 'TEL;VALUE=uri;TYPE="work,voice":tel:+1-555', 'item1.TEL:2'),
    ['phone=+1-555', 'phone=2'],
  ],
  [
    createCard('ADR;LABEL="a:b":;;1 High St;Leeds;;;UK', 'ORG:A;B', 'NOTE:a\\nb\\\\n'),
    ['organization=A, B', 'address=1 High St, Leeds, UK', 'note=a\nb\\n'],
  ],
  ['\uFEFFbegin:vcard\nfn:Jo\nend:vcard\n', ['name=Jo']],
  ['BEGIN:VCARD\n  FN:Jo\n  TEL:1\n  END:VCARD', ['name=Jo', 'phone=1']],
  [
    'MECARD:N:Doe,Jo;TEL:1;TEL:2;EMAIL:j@a.example;URL:https\\://a.example;;',
    ['name=Jo Doe', 'phone=1', 'phone=2', 'email=j@a.example', 'website=https://a.example'],
  ],
  ['mecard:n:A\\, B Ltd;note:x;y;', ['name=A, B Ltd', 'note=x;y']],
])('the contact %j', (payload, expected) => expectFields(payload, 'contact', expected));

test.each([
  ['mailto:a+b@a.example', ['email=a+b@a.example']],
  [
    'MAILTO:a%40a.example,b@a.example?Subject=Gr%C3%BC%C3%9Fe&body=R&D 100%',
    ['email=a@a.example', 'email=b@a.example', 'subject=Grüße', 'message=R&D 100%'],
  ],
  ['mailto:?to=a@a.example&cc=c@a.example', ['email=a@a.example', 'cc=c@a.example']],
  ['MATMSG:TO:a@a.example;SUB:Hi;BODY:a\\;b;;', ['email=a@a.example', 'subject=Hi', 'message=a;b']],
  [
    'MATMSG:TO:a@a.example;SUB:;BODY:Hello; note: see https://a.example;;',
    ['email=a@a.example', 'message=Hello; note: see https://a.example'],
  ],
  ['SMTP:a@a.example:Hi:At 9:30', ['email=a@a.example', 'subject=Hi', 'message=At 9:30']],
])('the email %j', (payload, expected) => expectFields(payload, 'email', expected));

test.each([
  ['tel:+1-555-0100', '+1-555-0100'],
  ['TEL: +44 (20) 7946 0958\n', '+44 (20) 7946 0958'],
  ['tel://*100%23', '*100#'],
])('the phone number %j', (payload, phone) => expectFields(payload, 'phone', [`phone=${phone}`]));

test.each([
  ['SMSTO:+1555:At 9:30? 100%25', ['phone=+1555', 'message=At 9:30? 100%25']],
  ['sms:+1555,+1556?body=a%20b', ['phone=+1555', 'phone=+1556', 'message=a b']],
  ['sms:1555&body=a', ['phone=1555', 'message=a']],
  ['sms:1555;?&body=a', ['phone=1555', 'message=a']],
  ['smsto:1555:', ['phone=1555']],
])('the text message %j', (payload, expected) => expectFields(payload, 'sms', expected));

test.each([
  ['geo:0,0', ['coordinates=0, 0']],
  ['GEO:-0.5,-90.25,100;u=35', ['coordinates=-0.5, -90.25']],
  ['geo:0,0?q=1+High+St%2C+Leeds', ['place=1 High St, Leeds']],
])('the location %j', (payload, expected) => expectFields(payload, 'geo', expected));

test.each([
  ['ean13', '4006381333931', 'ean13', '4006381333931'],
  ['ean13', '0036000291452', 'upca', '036000291452'],
  ['upca', '036000291452', 'upca', '036000291452'],
  ['ean8', '96385074\n', 'ean8', '96385074'],
])('%s %j is the product %s %s', (inputFormat, payload, format, text) => {
  expect(parseCode(inputFormat, payload)).toMatchObject({ type: 'product', format, text });
});

test.each([
  '4006381333931',
  ' indented\ntext\n',
  'WIFI:',
  'WIFI:T:WPA;P:a;;',
  'MECARD:;;',
  'BEGIN:VCARD\nEND:VCARD',
  `${createCard('FN:A')}\n${createCard('FN:B')}`,
  createCard('FN;ENCODING=QUOTED-PRINTABLE;CHARSET=SHIFT_JIS:=93=63'),
  'mailto:nobody',
  'tel:',
  'Tel: ask at reception',
  'sms:hello',
  'geo:91,0',
  'geo:north',
])('%j is plain text, whole', (payload) => {
  expect(parseCode('qr', payload)).toMatchObject({ type: 'text', text: payload, fields: [] });
});

test.each([
  ['invoice\u202Efdp.exe', 'invoice<U+202E>fdp.exe'],
  ['a\0b\x1Dc\u200B', 'a<U+0000>b<U+001D>c<U+200B>'],
  ['a\r\nb\t👨‍👩‍👧', 'a\nb\t👨‍👩‍👧'],
])('%j is shown as %j', (text, expected) => {
  expect(escapeInvisibleCharacters(text)).toBe(expected);
});

test('no payload throws, is lost, or opens with a scheme other than http and https', () => {
  const prefix = fc.constantFrom(
    ...['', 'http://', 'HTTPS://', 'javascript:', 'intent://', 'file://', 'WIFI:', 'MECARD:'],
    ...['BEGIN:VCARD\n', 'mailto:', 'MATMSG:', 'SMTP:', 'tel:', 'sms:', 'SMSTO:', 'geo:'],
  );
  const token = fc.oneof(
    fc.constantFrom(...';:,\\"=%?&@/. \n\0\uD800\u202E', 'S:', 'P:', 'N:', 'TO:', '1', '%FF'),
    fc.constantFrom('FN;QUOTED-PRINTABLE:', '=C3', 'https://example.com', 'constructor'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const payloads = fc.tuple(prefix, fc.array(token)).map((parts) => parts.flat().join(''));

  fc.assert(
    fc.property(fc.constantFrom(...CODE_FORMATS), payloads, (format, payload) => {
      const code = parseCode(format, payload);

      expect(getCodeTitle(code)).toMatch(/^[^\n\0\u202E]+$/);
      expect(getCodeSearchText(code)).toEqual(expect.any(String));
      if (code.type === 'text') expect(code.text).toBe(payload);
      if (code.link) expect(payload.trim()).toMatch(/^https?:\/\//i);
      if (code.link) expect(code.link.url).toMatch(/^https?:\/\//);
    }),
    { numRuns: 3000 },
  );
});
