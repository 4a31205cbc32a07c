import type { VideoExporter } from '@/services/VideoExporter';
import { NativeMedia } from '@modules/native-media';

import { writeNativeOutput } from './writeNativeOutput';

const POSTER_QUALITY = 90;

export const videoExporter: VideoExporter = {
  getVideoInfo: (fileUri) => NativeMedia.getVideoInfo(fileUri),

  exportVideo: ({ ranges, overlayUri, location, outputUri }) =>
    writeNativeOutput(outputUri, () =>
      NativeMedia.exportVideo({
        ranges,
        overlayUri,
        location: location && { latitude: location.latitude, longitude: location.longitude },
        outputUri,
        // Compressed samples can be cut only at a key frame, and 0 is the one known to be there.
        isPassthrough: overlayUri === null && ranges.length === 1 && ranges[0].startMs === 0,
      }),
    ),

  writePoster: (fileUri, outputUri) =>
    writeNativeOutput(outputUri, () => NativeMedia.writePoster(fileUri, outputUri, POSTER_QUALITY)),
};
