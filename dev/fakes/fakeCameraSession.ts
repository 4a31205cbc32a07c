import { limitSize } from '@/domain/geometry';
import { decodeImage } from '@/imaging/images';
import type { CameraConfiguration, CameraPosition, CameraSession } from '@/services/Camera';

import type { FakeEnvironment } from './fakeEnvironment';
import { encodeFakeVideo } from './fakeVideo';
import { renderScene } from './renderScene';
import { simulateOutcome } from './scenario';

const FRAME_SIDE = 800;
/** Night locks the exposure, and its merge takes about 40 s a megapixel without a GPU. */
const LOCKED_FRAME_SIDE = 320;

export interface FakeCameraView {
  configuration: CameraConfiguration;
  position: CameraPosition;
}

export function getSceneName(environment: FakeEnvironment, view: FakeCameraView): string {
  if (view.configuration.type === 'document') return 'page';
  return view.position === 'front' ? 'astronaut' : environment.scenario.scene;
}

export function createFakeCameraSession(
  environment: FakeEnvironment,
  view: FakeCameraView = { configuration: { type: 'photo' }, position: 'back' },
): CameraSession {
  const { scenario, fileStorage } = environment;
  const renderings = new Map<string, Promise<Uint8Array>>();
  let isLocked = false;

  async function captureJpeg(maximumSide: number) {
    await simulateOutcome(scenario.camera, 'camera');
    const size = limitSize(environment.stillSize, maximumSide);
    const scene = getSceneName(environment, view);
    const key = [scene, scenario.sheet, size.width].join();
    const rendering = renderings.get(key) ?? renderScene(environment, scene, size);
    renderings.set(key, rendering);
    const bytes = await rendering;
    const byteCount = scenario.camera === 'corrupt' ? bytes.length >> 1 : bytes.length;
    return { type: 'jpeg' as const, bytes: bytes.slice(0, byteCount), needsMirroring: false };
  }

  return {
    capturePhoto: () => captureJpeg(Infinity),
    async captureFrame() {
      const still = await captureJpeg(isLocked ? LOCKED_FRAME_SIDE : FRAME_SIDE);
      const hasFrameOutput = view.configuration.type === 'photo';
      return hasFrameOutput ? { type: 'frame', image: decodeImage(still.bytes) } : still;
    },
    async startRecording(fileUri) {
      await simulateOutcome(scenario.camera, 'camera');
      const startMs = Date.now();
      const writeVideo = () =>
        fileStorage.writeBytes(
          fileStorage.getPath(fileUri),
          encodeFakeVideo({
            scene: getSceneName(environment, view),
            width: 1080,
            height: view.configuration.type === 'video' ? 1920 : 1440,
            durationMs: Date.now() - startMs,
            hasAudio: view.configuration.type === 'video' && view.configuration.hasAudio,
            hasOverlay: false,
            location: null,
          }),
        );
      await writeVideo();
      let resolveStop = () => {};
      const finished = new Promise<void>((resolve) => (resolveStop = resolve)).then(writeVideo);
      return { finished, stop: async () => resolveStop() };
    },
    focus: async () => void (isLocked = false),
    lockExposureAndFocus: async () => void (isLocked = true),
    unlockExposureAndFocus: async () => void (isLocked = false),
  };
}
