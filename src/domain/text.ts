const EXTENDER = String.raw`[\p{M}\u200C\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]*`;
const FLAG = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}`;

/** One user-perceived character. Hermes has no `Intl.Segmenter`. */
const GRAPHEME = new RegExp(`(?:${FLAG}|[^])${EXTENDER}(?:\\u200D[^]?${EXTENDER})*`, 'gu');

/** Counts code points, the unit of every text limit in the app. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` to at most `maximumLength` code points without splitting a character or emoji. */
export function truncateText(text: string, maximumLength: number): string {
  if (text.length <= maximumLength) return text;
  let characterCount = 0;
  for (const match of text.matchAll(GRAPHEME)) {
    characterCount += countCharacters(match[0]);
    if (characterCount > maximumLength) return text.slice(0, match.index);
  }
  return text;
}

/** Replaces each run of white space and control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns `1 photo` or `1,200 photos`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.round(byteCount / 1e3)} KB`;
  if (byteCount < 9_950_000) return `${(byteCount / 1e6).toFixed(1)} MB`;
  if (byteCount < 999_500_000) return `${Math.round(byteCount / 1e6)} MB`;
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}
