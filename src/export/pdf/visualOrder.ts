// A PDF holds characters in the order in which they lie on the page, from left to right, and
// readers undo that order for right-to-left scripts. This is the part of the Unicode
// bidirectional algorithm that plain lines need: words and numbers, without explicit embeddings.

import { isRightToLeft, RIGHT_TO_LEFT_RANGES as RTL } from '@/domain/textDirection';

const LTR_LETTER = String.raw`(?![${RTL}])\p{L}`;
const LTR_CHARACTER = String.raw`(?![${RTL}])[\p{L}\p{M}\p{N}\u{10000}-\u{10FFFF}]`;

const RTL_SPAN = new RegExp(`([${RTL}](?:(?:(?!${LTR_LETTER})[^])*[${RTL}])?)`, 'u');
const LTR_SPAN_OR_CHARACTER = new RegExp(
  `${LTR_CHARACTER}(?:[^${RTL}]*${LTR_CHARACTER})?|[^]`,
  'gu',
);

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
