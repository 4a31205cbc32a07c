'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import type { ImagingContext } from '@/domain/imagingContext';
import type { PortraitBlur } from '@/domain/settings';

import { runWithDisposal } from '../disposal';
import { getImageSize } from '../images';
import { finishStill, type DecodedStill, type EncodedStill, type FinishOptions } from '../still';
import { blurBackground, drawBackground } from './lensBlur';
import { createMatte, drawPerson } from './matte';
import type { PersonMask } from './personMask';

export interface PortraitInput {
  photo: DecodedStill;
  mask: PersonMask;
  blur: PortraitBlur;
  options: FinishOptions;
}

/** The last image job: blurs everything but the person, then draws the watermark and encodes. */
export function encodePortrait(context: ImagingContext, input: PortraitInput): EncodedStill {
  const { image, colorProfile } = input.photo;
  return runWithDisposal((track) => {
    const matte = createMatte(context, image, input.mask, track);
    const blurred = track(blurBackground(context, image, matte, input.blur));
    const draw = (canvas: SkCanvas) => {
      drawBackground(canvas, image, blurred);
      drawPerson(canvas, image, matte);
    };
    return finishStill(context, { size: getImageSize(image), draw, colorProfile }, input.options);
  });
}
