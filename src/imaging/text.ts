'worklet';

import {
  Skia,
  type SkParagraph,
  type SkParagraphStyle,
  type SkTextStyle,
} from '@shopify/react-native-skia';

import type { FontSet } from '@/domain/imagingContext';

/** Lays out `text` in Inter, unless `textStyle` names a family. The caller disposes the result. */
export function createParagraph(
  fonts: FontSet,
  text: string,
  textStyle: SkTextStyle,
  maximumWidth: number,
  paragraphStyle: SkParagraphStyle = {},
): SkParagraph {
  const fontFamilies = [...(textStyle.fontFamilies ?? []), 'Inter', ...fonts.fallbackFamilies];
  const builder = Skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider);
  builder.pushStyle({ ...textStyle, fontFamilies });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(maximumWidth);
  return paragraph;
}
