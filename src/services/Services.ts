import type { Camera } from './Camera';
import type { CodeDetector } from './CodeDetector';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { HeicEncoder } from './HeicEncoder';
import type { ImagePicker } from './ImagePicker';
import type { ImageWorker } from './ImageWorker';
import type { LocationProvider } from './LocationProvider';
import type { MotionSensor } from './MotionSensor';
import type { PageDetector } from './PageDetector';
import type { PersonSegmenter } from './PersonSegmenter';
import type { PhotoLibrary } from './PhotoLibrary';
import type { Sharing } from './Sharing';
import type { SqliteConnection } from './SqliteConnection';
import type { System } from './System';
import type { TextRecognizer } from './TextRecognizer';
import type { VideoExporter } from './VideoExporter';
import type { VideoPlayer } from './VideoPlayer';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Services {
  camera: Camera;
  codeDetector: CodeDetector;
  fileStorage: FileStorage;
  haptics: Haptics;
  heicEncoder: HeicEncoder;
  imagePicker: ImagePicker;
  imageWorker: ImageWorker;
  location: LocationProvider;
  motionSensor: MotionSensor;
  openDatabase(): Promise<SqliteConnection>;
  pageDetector: PageDetector;
  personSegmenter: PersonSegmenter;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  system: System;
  textRecognizer: TextRecognizer;
  videoExporter: VideoExporter;
  VideoPlayer: VideoPlayer;
}
