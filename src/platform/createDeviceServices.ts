import type { Services } from '@/services/Services';

import { camera } from './camera/camera';
import { codeDetector } from './codeDetector';
import { createImageWorker } from './createImageWorker';
import { createPageDetector } from './createPageDetector';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { heicEncoder } from './heicEncoder';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { motionSensor } from './motionSensor';
import { openDatabase } from './openDatabase';
import { personSegmenter } from './personSegmenter';
import { photoLibrary } from './photoLibrary';
import { sharing } from './sharing';
import { system } from './system';
import { textRecognizer } from './textRecognizer';
import { videoExporter } from './videoExporter';
import { VideoPlayer } from './VideoPlayer';

export function createDeviceServices(): Services {
  const imageWorker = createImageWorker();
  return {
    camera,
    codeDetector,
    fileStorage,
    haptics,
    heicEncoder,
    imagePicker,
    imageWorker,
    location,
    motionSensor,
    openDatabase,
    pageDetector: createPageDetector(imageWorker),
    personSegmenter,
    photoLibrary,
    sharing,
    system,
    textRecognizer,
    videoExporter,
    VideoPlayer,
  };
}
