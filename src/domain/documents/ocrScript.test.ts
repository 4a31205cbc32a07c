import { getDefaultScript } from './ocrScript';

test.each([
  ['en-GB', 'latin'],
  ['ru-RU', 'latin'],
  ['zh-Hant-TW', 'chinese'],
  ['zh_CN', 'chinese'],
  ['JA', 'japanese'],
  ['ko-KR', 'korean'],
  ['kok-IN', 'devanagari'],
  ['hi-IN', 'devanagari'],
  ['hi-Latn-IN', 'latin'],
  ['en-SA', 'latin'],
  ['', 'latin'],
])('the default script for "%s" is %s', (languageTag, expectedScript) => {
  expect(getDefaultScript(languageTag)).toBe(expectedScript);
});
