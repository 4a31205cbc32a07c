'worklet';

import { Skia, TextAlign, type SkCanvas, type SkParagraph } from '@shopify/react-native-skia';

import { layOutEdit } from '@/domain/editor/layout';
import type { Recipe } from '@/domain/editor/recipe';
import type { Rect } from '@/domain/geometry';
import type { FontSet } from '@/domain/imagingContext';

import { createParagraph } from '../text';

/** Lengths are in units: the caption box is this many high at any resolution. */
const BOX_HEIGHT = 100;
const MAX_TEXT_HEIGHT = 76;
const TEXT_WIDTH_FRACTION = 0.94;
const MAX_FONT_SIZE = 36;
const MIN_FONT_SIZE = 4;
const INK_COLOR = '#33302B';

/**
 * Returns the postcard's caption in the largest font that fits, or null when there is none.
 * The caller disposes it.
 */
export function layOutCaption(fonts: FontSet, recipe: Recipe): SkParagraph | null {
  const { captionBox } = layOutEdit(recipe);
  if (!captionBox || recipe.caption === '') return null;
  const width = (TEXT_WIDTH_FRACTION * BOX_HEIGHT * captionBox.width) / captionBox.height;
  const paragraphStyle = { textAlign: TextAlign.Center };
  for (let fontSize = MAX_FONT_SIZE; ; fontSize -= 2) {
    const textStyle = {
      color: Skia.Color(INK_COLOR),
      fontFamilies: ['Lora'],
      fontSize,
    };
    const paragraph = createParagraph(fonts, recipe.caption, textStyle, width, paragraphStyle);
    if (paragraph.getHeight() <= MAX_TEXT_HEIGHT || fontSize <= MIN_FONT_SIZE) return paragraph;
    paragraph.dispose();
  }
}

export function drawCaption(canvas: SkCanvas, caption: SkParagraph, box: Rect): void {
  canvas.save();
  canvas.translate(box.x + box.width / 2, box.y + box.height / 2);
  canvas.scale(box.height / BOX_HEIGHT, box.height / BOX_HEIGHT);
  caption.paint(canvas, -caption.getMaxWidth() / 2, -caption.getHeight() / 2);
  canvas.restore();
}
