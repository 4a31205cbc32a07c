import type { Size } from '@/domain/geometry';
import type { ImageWorker } from '@/services/ImageWorker';

import type { MemoryFileStorage } from './memoryFileStorage';
import type { Scenario } from './scenario';

/** What the fakes share. The browser preview and Node each supply their own. */
export interface FakeEnvironment {
  scenario: Scenario;
  fileStorage: MemoryFileStorage;
  /** Returns the JPEG `scenes/<name>.jpg`. */
  loadScene(name: string): Promise<Uint8Array>;
  imageWorker: ImageWorker;
  /** The size of the fake camera's stills. */
  stillSize: Size;
  /** Returns an address from which an image view can load the JPEG `bytes`. */
  createImageUri(bytes: Uint8Array): string;
}
