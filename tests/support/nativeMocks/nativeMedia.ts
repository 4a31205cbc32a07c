import { File } from './expoFileSystem';
import { isIos } from './platform';

/** Fails, as AVAssetExportSession does, when the output exists or its directory does not. */
const writeOutput = async (outputUri) => new File(outputUri).create();

const iosFunctions = {
  excludeFromBackup: jest.fn(),
  getRecognitionLanguages: jest.fn(async () => ['en-US', 'zh-Hans', 'zh-Hant', 'ja-JP', 'ko-KR']),
  recognizeText: jest.fn(async () => []),
  detectBarcodes: jest.fn(async () => []),
};

const commonFunctions = {
  getVideoInfo: jest.fn(async () => ({ width: 1080, height: 1920, durationMs: 3000 })),
  exportVideo: jest.fn((request) => writeOutput(request.outputUri)),
  writePoster: jest.fn((_uri, outputUri) => writeOutput(outputUri)),
  writeReducedJpeg: jest.fn((_uri, outputUri) => writeOutput(outputUri).then(() => true)),
  isHeicSupported: jest.fn(async () => true),
  encodeHeic: jest.fn((_uri, outputUri) => writeOutput(outputUri)),
};

export const NativeMedia = new Proxy(commonFunctions, {
  get: (target, name) => target[name] ?? (isIos() ? iosFunctions[name] : undefined),
});
