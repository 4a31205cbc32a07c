import { limitSize } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import type { JpegStill } from '@/domain/still';
import { runWithDisposal } from '@/imaging/disposal';
import { decodeImage, encodeJpeg, getImageSize, resizeImage } from '@/imaging/images';
import { prepareFirstPass } from '@/imaging/portrait/segmentationPasses';
import type { ImageWorker } from '@/services/ImageWorker';

const PORTRAIT_SIDE = 320;

function prepareSmallFirstPass(context: ImagingContext, still: JpegStill) {
  const bytes = runWithDisposal((track) => {
    const image = track(decodeImage(still.bytes));
    const size = limitSize(getImageSize(image), PORTRAIT_SIDE);
    return encodeJpeg(track(resizeImage(context, image, size)), 95);
  });
  return prepareFirstPass(context, { ...still, bytes });
}

/**
 * The blur is slow without a GPU. The camera cannot tell Portrait from Photo, so the still is
 * reduced where its processing starts.
 */
export function shrinkPortraitStills(imageWorker: ImageWorker): ImageWorker {
  return {
    ...imageWorker,
    run(job, input) {
      const isFirstPass = (job as unknown) === prepareFirstPass;
      return imageWorker.run(
        isFirstPass ? (prepareSmallFirstPass as unknown as typeof job) : job,
        input,
      );
    },
  };
}
