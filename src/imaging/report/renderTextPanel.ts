'worklet';

import { Skia, type SkParagraph } from '@shopify/react-native-skia';

import type { Rect, Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal } from '../disposal';
import { encodeBareJpeg, renderImage } from '../images';
import { createParagraph } from '../text';

/** Lengths are in points. */
export interface PanelParagraph {
  text: string;
  fontSize: number;
  fontWeight: 500 | 600 | 800;
  color: string;
  marginTop: number;
}

export interface TextPanelInput {
  width: number;
  paragraphs: PanelParagraph[];
}

/** Text as a picture on white, with the position of each line for an invisible text layer. */
export interface TextPanel {
  bytes: Uint8Array;
  size: Size;
  lines: { text: string; rect: Rect }[];
}

/** 360 dpi. */
const PIXELS_PER_POINT = 5;
const QUALITY = 70;

function listLines(paragraph: SkParagraph, text: string, top: number): TextPanel['lines'] {
  const metrics = paragraph.getLineMetrics();
  return metrics.map((line, index) => ({
    text: text.slice(line.startIndex, metrics[index + 1]?.startIndex),
    rect: {
      x: line.left / PIXELS_PER_POINT,
      y: (top + line.baseline - line.ascent) / PIXELS_PER_POINT,
      width: line.width / PIXELS_PER_POINT,
      height: (line.ascent + line.descent) / PIXELS_PER_POINT,
    },
  }));
}

/** The image job that draws paragraphs in any script, with the fonts that the phone has. */
export function renderTextPanel(context: ImagingContext, input: TextPanelInput): TextPanel {
  const width = Math.round(input.width * PIXELS_PER_POINT);
  return runWithDisposal((track) => {
    let height = 0;
    const blocks = input.paragraphs.map(({ text, fontSize, fontWeight, color, marginTop }) => {
      const style = {
        color: Skia.Color(color),
        fontSize: fontSize * PIXELS_PER_POINT,
        fontStyle: { weight: fontWeight },
      };
      const paragraph = track(createParagraph(context.fonts, text, style, width));
      const top = height + marginTop * PIXELS_PER_POINT;
      height = Math.ceil(top + paragraph.getHeight());
      return { paragraph, text, top };
    });
    const image = renderImage(context, { width, height }, (canvas) => {
      canvas.clear(Skia.Color('white'));
      for (const { paragraph, top } of blocks) paragraph.paint(canvas, 0, top);
    });
    return {
      bytes: encodeBareJpeg(track(image), QUALITY),
      size: { width: input.width, height: height / PIXELS_PER_POINT },
      lines: blocks.flatMap(({ paragraph, text, top }) => listLines(paragraph, text, top)),
    };
  });
}
