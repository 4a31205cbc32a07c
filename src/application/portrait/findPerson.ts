import type { TensorPair } from '@/imaging/portrait/fuseViews';
import { createPersonMask, type PersonMask } from '@/imaging/portrait/personMask';
import { prepareSecondPass, type FirstPass } from '@/imaging/portrait/segmentationPasses';
import type { ImageWorker } from '@/services/ImageWorker';
import type { PersonSegmenter } from '@/services/PersonSegmenter';

/** Runs both segmentation passes. Returns null when the photo holds no person. */
export async function findPerson(
  imageWorker: Pick<ImageWorker, 'run'>,
  segment: PersonSegmenter['segment'],
  { preview, input }: FirstPass,
): Promise<PersonMask | null> {
  const output = await segment(input);
  const secondPass = await imageWorker.run(prepareSecondPass, { preview, output });
  if (!secondPass) return null;

  const segmentPair = async ({ direct, mirrored }: TensorPair) => ({
    direct: await segment(direct),
    mirrored: await segment(mirrored),
  });
  const { region, gridPixels, inputs } = secondPass;
  const outputs = {
    whole: await segmentPair(inputs.whole),
    upper: await segmentPair(inputs.upper),
    lower: await segmentPair(inputs.lower),
  };
  return imageWorker.run(createPersonMask, { region, gridPixels, outputs });
}
