import type { OcrScript } from '../settings';

/** Language and script subtags of BCP 47, in lower case. */
const SCRIPT_SUBTAGS: Record<OcrScript, string[]> = {
  latin: ['latn'],
  chinese: ['zh', 'yue', 'hans', 'hant'],
  devanagari: ['hi', 'mr', 'ne', 'sa', 'kok', 'mai', 'brx', 'doi', 'deva'],
  japanese: ['ja', 'jpan'],
  korean: ['ko', 'kore'],
};

/** A script subtag, as in `hi-Latn`, takes precedence over the language. */
export function getDefaultScript(languageTag: string): OcrScript {
  const [language, secondSubtag] = languageTag.toLowerCase().split(/[-_]/);
  const subtag = secondSubtag?.length === 4 ? secondSubtag : language;
  const scripts = Object.keys(SCRIPT_SUBTAGS) as OcrScript[];
  return scripts.find((script) => SCRIPT_SUBTAGS[script].includes(subtag)) ?? 'latin';
}
