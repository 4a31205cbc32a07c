import { waitForMs } from '@/domain/async';
import { getErrorCode } from '@/domain/errors';
import type { CameraConfiguration } from '@/services/Camera';

import { createLumaImage } from './frameLuma';
import type { FrameReader } from './frameStream';

const ANALYSIS_INTERVAL_MS = 100;

type DocumentConfiguration = Extract<CameraConfiguration, { type: 'document' }>;

function analyzeFrame(reader: FrameReader, { detectPage, analysisSide }: DocumentConfiguration) {
  return reader.readFrame((frame) => {
    'worklet';
    const image = createLumaImage(frame, analysisSide);
    return { image, quad: detectPage(image) };
  });
}

/**
 * Analyzes frames until `reader` closes. It requests a frame only after the previous result is
 * delivered, so a slow phone lowers the rate and builds no backlog.
 */
export async function runPageAnalysis(
  reader: FrameReader,
  getConfiguration: () => CameraConfiguration,
): Promise<void> {
  try {
    let configuration = getConfiguration();
    while (configuration.type === 'document') {
      const interval = waitForMs(ANALYSIS_INTERVAL_MS);
      const { quad, image } = await analyzeFrame(reader, configuration);
      configuration = getConfiguration();
      if (configuration.type === 'document') configuration.onFrameAnalyzed(quad, image);
      await interval;
    }
  } catch (error) {
    if (getErrorCode(error) !== 'cancelled') throw error;
  }
}
