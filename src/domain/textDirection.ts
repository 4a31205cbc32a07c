/** Hebrew, Arabic, Syriac, Thaana and N'Ko, without the Arabic digits, which run left to right. */
export const RIGHT_TO_LEFT_RANGES = String.raw`\u0590-\u065F\u066D-\u06EF\u06FA-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC`;

const STARTS_RIGHT_TO_LEFT = new RegExp(String.raw`^\P{L}*[${RIGHT_TO_LEFT_RANGES}]`, 'u');

/** Whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  'worklet';
  return STARTS_RIGHT_TO_LEFT.test(text);
}
