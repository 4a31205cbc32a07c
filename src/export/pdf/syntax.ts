export function formatNumbers(...values: number[]): string {
  if (!values.every(Number.isFinite))
    throw new RangeError(`PDF operands ${values} are not finite.`);
  return values.map((value) => Number(value.toFixed(3))).join(' ');
}

export function formatHexWord(value: number): string {
  return value.toString(16).padStart(4, '0');
}

export function formatUtf16Hex(text: string): string {
  return text
    .split('')
    .map((unit) => formatHexWord(unit.charCodeAt(0)))
    .join('');
}

/** A hexadecimal string needs no escaping, so no text can become PDF syntax. */
export function formatTextString(text: string): string {
  return `<feff${formatUtf16Hex(text)}>`;
}
