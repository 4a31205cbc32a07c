import type { HeicEncoder } from '@/services/HeicEncoder';
import { NativeMedia } from '@modules/native-media';

import { writeNativeOutput } from './writeNativeOutput';

const HEIC_QUALITY = 85;

export const heicEncoder: HeicEncoder = {
  isSupported: () => NativeMedia.isHeicSupported(),
  encode: (sourceUri, outputUri) =>
    writeNativeOutput(outputUri, () => NativeMedia.encodeHeic(sourceUri, outputUri, HEIC_QUALITY)),
};
