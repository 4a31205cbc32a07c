'worklet';

import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkParagraph,
  type SkPicture,
} from '@shopify/react-native-skia';

import { layOutEdit } from '@/domain/editor/layout';
import type { Recipe } from '@/domain/editor/recipe';
import { fitRect, type Rect, type Size } from '@/domain/geometry';

import { runWithDisposal } from '../disposal';
import { drawEdit, type EditResources } from './drawEdit';

/** Screen-sized images by capture id. */
export type PreviewImages = Record<string, SkImage>;

export interface EditThumbnail {
  recipe: Recipe;
  rect: Rect;
  cornerRadius: number;
}

function createResources(images: PreviewImages, caption: SkParagraph | null): EditResources {
  return {
    caption,
    getPixels: ({ source }) => (images[source.id] ? { image: images[source.id] } : null),
  };
}

function recordPicture(size: Size, draw: (canvas: SkCanvas) => void): SkPicture {
  return runWithDisposal((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording({ x: 0, y: 0, width: size.width, height: size.height }));
    return recorder.finishRecordingAsPicture();
  });
}

/** Returns where the preview of `recipe` lies in a view of `size`. */
export function getPreviewBounds(recipe: Recipe, size: Size): Rect {
  return fitRect(layOutEdit(recipe).size, size);
}

/** Runs on the UI thread for each step of a drag. It decodes nothing and lays out no text. */
export function recordPreview(
  recipe: Recipe,
  size: Size,
  images: PreviewImages,
  caption: SkParagraph | null,
): SkPicture {
  return recordPicture(size, (canvas) =>
    drawEdit(canvas, recipe, getPreviewBounds(recipe, size), createResources(images, caption)),
  );
}

/** Draws each edit fitted into its rectangle. */
export function recordThumbnails(
  thumbnails: EditThumbnail[],
  size: Size,
  images: PreviewImages,
): SkPicture {
  return recordPicture(size, (canvas) => {
    for (const { recipe, rect, cornerRadius } of thumbnails) {
      const bounds = getPreviewBounds(recipe, rect);
      canvas.save();
      canvas.translate(rect.x, rect.y);
      canvas.clipRRect(
        { rect: bounds, rx: cornerRadius, ry: cornerRadius },
        ClipOp.Intersect,
        true,
      );
      drawEdit(canvas, recipe, bounds, createResources(images, null));
      canvas.restore();
    }
  });
}
