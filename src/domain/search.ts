import { collapseWhitespace } from './text';

/**
 * Accents, Hebrew and Arabic vowel points, the tatweel, variation selectors and invisible format
 * characters. The vowel signs of Indic and South-East Asian scripts are letters to readers, so
 * they stay.
 */
const IGNORED_CHARACTERS =
  /(?=\p{Mn})[\p{Diacritic}\u0300-\u036F\u0591-\u05C7\u064B-\u0670]|[\p{Variation_Selector}\p{Cf}\u0640]/gu;

/** Letters and punctuation that Unicode does not decompose into what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŧ: 't',
  ς: 'σ',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Maps texts that differ only in case, accents, width or white space to the same string. */
export function foldText(text: string): string {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
  return collapseWhitespace(folded);
}

/** Returns the distinct folded words of `query`. A match contains all of them, in any order. */
export function getSearchTerms(query: string): string[] {
  const terms = [...new Set(foldText(query).split(' '))].filter(Boolean);
  // A longer word is rarer, so it rules a text out sooner.
  return terms.sort((first, second) => second.length - first.length);
}
