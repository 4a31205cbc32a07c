// A PDF holds characters in the order in which they lie on the page, from left to right, and
// readers undo that order for right-to-left scripts. This is the part of the Unicode
// bidirectional algorithm that plain lines need: words and numbers, without explicit embeddings.

/** Hebrew, Arabic, Syriac, Thaana and N'Ko, without the Arabic digits, which run left to right. */
const RTL = String.raw`\u0590-\u065F\u066D-\u06EF\u06FA-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC`;
const LTR_LETTER = String.raw`(?![${RTL}])\p{L}`;
const LTR_CHARACTER = String.raw`(?![${RTL}])[\p{L}\p{M}\p{N}\u{10000}-\u{10FFFF}]`;

const STARTS_RIGHT_TO_LEFT = new RegExp(String.raw`^\P{L}*[${RTL}]`, 'u');
const RTL_SPAN = new RegExp(`([${RTL}](?:(?:(?!${LTR_LETTER})[^])*[${RTL}])?)`, 'u');
const LTR_SPAN_OR_CHARACTER = new RegExp(
  `${LTR_CHARACTER}(?:[^${RTL}]*${LTR_CHARACTER})?|[^]`,
  'gu',
);

/** Whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return STARTS_RIGHT_TO_LEFT.test(text);
}

function reverseRightToLeftText(text: string): string {
  return (text.match(LTR_SPAN_OR_CHARACTER) ?? []).reverse().join('');
}

/** Splits `line` where its direction changes, and returns the characters in visual order. */
export function splitIntoVisualSegments(line: string): string[] {
  if (isRightToLeft(line)) return [reverseRightToLeftText(line)];
  return line
    .split(RTL_SPAN)
    .map((segment, index) => (index % 2 === 1 ? reverseRightToLeftText(segment) : segment))
    .filter((segment) => segment !== '');
}
