'worklet';

import {
  Skia,
  TextAlign,
  TextDirection,
  type SkParagraph,
  type SkParagraphStyle,
  type SkTextStyle,
} from '@shopify/react-native-skia';

import type { FontSet } from '@/domain/imagingContext';
import { isRightToLeft } from '@/domain/textDirection';

/**
 * Lays out `text` in its own direction, and in Inter unless `textStyle` names a family.
 * The caller disposes the result.
 */
export function createParagraph(
  fonts: FontSet,
  text: string,
  textStyle: SkTextStyle,
  maximumWidth: number,
  paragraphStyle: SkParagraphStyle = {},
): SkParagraph {
  const fontFamilies = [...(textStyle.fontFamilies ?? []), 'Inter', ...fonts.fallbackFamilies];
  const textDirection = isRightToLeft(text) ? TextDirection.RTL : TextDirection.LTR;
  const builder = Skia.ParagraphBuilder.Make(
    { textAlign: TextAlign.Left, textDirection, ...paragraphStyle },
    fonts.provider,
  );
  builder.pushStyle({ ...textStyle, fontFamilies });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(maximumWidth);
  return paragraph;
}
