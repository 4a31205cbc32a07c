import type { HapticFeedback } from '@/services/Haptics';
import type { Services } from '@/services/Services';

import type { FakeEnvironment } from './fakeEnvironment';
import { createFakeHeicEncoder } from './fakeHeicEncoder';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeLocation } from './fakeLocation';
import { createFakeMotionSensor } from './fakeMotionSensor';
import { createFakePageDetector } from './fakePageDetector';
import { createFakePersonSegmenter } from './fakePersonSegmenter';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeSharing } from './fakeSharing';
import { createFakeSystem } from './fakeSystem';
import { createFakeTextRecognizer } from './fakeTextRecognizer';
import { createFakeVideoExporter } from './fakeVideo';
import { FakeVideoPlayer } from './fakeVideoPlayer';
import { createHeadlessCamera } from './headlessCamera';
import { detectSampleCodes } from './sampleCodes';
import { simulateOutcome } from './scenario';

export function createFakeServices(
  environment: FakeEnvironment,
  openDatabase: Services['openDatabase'],
) {
  const { scenario, fileStorage, imageWorker } = environment;
  const playedHaptics: HapticFeedback[] = [];
  return {
    environment,
    playedHaptics,
    camera: createHeadlessCamera(environment),
    codeDetector: { detectInImage: async () => detectSampleCodes(scenario.code) },
    fileStorage,
    haptics: { play: (feedback: HapticFeedback) => void playedHaptics.push(feedback) },
    heicEncoder: createFakeHeicEncoder(environment),
    imagePicker: createFakeImagePicker(environment),
    imageWorker,
    location: createFakeLocation(environment),
    motionSensor: createFakeMotionSensor(environment),
    openDatabase: () => simulateOutcome(scenario.database, 'database').then(openDatabase),
    pageDetector: createFakePageDetector(environment),
    personSegmenter: createFakePersonSegmenter(environment),
    photoLibrary: createFakePhotoLibrary(environment),
    sharing: createFakeSharing(environment),
    system: createFakeSystem(),
    textRecognizer: createFakeTextRecognizer(environment),
    videoExporter: createFakeVideoExporter(environment),
    VideoPlayer: FakeVideoPlayer,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
