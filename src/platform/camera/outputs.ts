import { Platform } from 'react-native';
import {
  CommonResolutions,
  VisionCamera,
  type CameraOutput,
  type CameraPhotoOutput,
  type CameraVideoOutput,
  type QualityPrioritization,
} from 'react-native-vision-camera';

import type { CameraConfiguration } from '@/services/Camera';

import { createCodeOutput, type CodeListener } from './codeOutput';
import { createFrameStream, type FrameStream } from './frameStream';

/** At most two members: iOS refuses a session with more outputs than it can serve. */
export interface Outputs {
  photo?: CameraPhotoOutput;
  video?: CameraVideoOutput;
  frames?: FrameStream;
  codes?: CameraOutput;
}

const JPEG_QUALITY = 0.92;
const VIDEO_SIZES = {
  '1080p': CommonResolutions.FHD_16_9,
  '4k': CommonResolutions.UHD_16_9,
  motion: CommonResolutions.FHD_4_3,
};

// Outputs own native threads and worklet runtimes, so each one is created once and reused.
const outputsByKey = new Map<string, Outputs>();
let codeListener: CodeListener | null = null;

function createPhotoOutput(qualityPrioritization: QualityPrioritization = 'balanced') {
  return VisionCamera.createPhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    containerFormat: 'jpeg',
    quality: JPEG_QUALITY,
    qualityPrioritization,
  });
}

function createVideoOutput(size: keyof typeof VIDEO_SIZES, enableAudio: boolean) {
  return VisionCamera.createVideoOutput({
    targetResolution: VIDEO_SIZES[size],
    enableAudio,
    fileType: 'mp4',
  });
}

function createOutputs(configuration: CameraConfiguration, isPro: boolean): Outputs {
  switch (configuration.type) {
    case 'photo':
      // Above `speed`, iOS may merge several exposures and override the manual ISO.
      return isPro
        ? { photo: createPhotoOutput(Platform.OS === 'ios' ? 'speed' : 'balanced') }
        : { photo: createPhotoOutput(), frames: createFrameStream('rgb') };
    case 'motion':
      return { photo: createPhotoOutput(), video: createVideoOutput('motion', false) };
    case 'video':
      return { video: createVideoOutput(configuration.resolution, configuration.hasAudio) };
    case 'document':
      return { photo: createPhotoOutput(), frames: createFrameStream('yuv') };
    case 'code':
      return {
        codes: createCodeOutput({
          onCodesDetected: (codes) => codeListener?.onCodesDetected(codes),
          onError: (error) => codeListener?.onError(error),
        }),
      };
  }
}

/** Equal for configurations that use the same outputs, whatever their callbacks are. */
export function getOutputsKey(configuration: CameraConfiguration, isPro: boolean): string {
  return configuration.type === 'video'
    ? `video ${configuration.resolution} hasAudio=${configuration.hasAudio}`
    : `${configuration.type} isPro=${isPro}`;
}

/** `listener` replaces the receiver of detected codes. */
export function getOutputs(
  configuration: CameraConfiguration,
  isPro: boolean,
  listener: CodeListener,
): Outputs {
  const key = getOutputsKey(configuration, isPro);
  const outputs = outputsByKey.get(key) ?? createOutputs(configuration, isPro);
  outputsByKey.set(key, outputs);
  codeListener = listener;
  return outputs;
}
