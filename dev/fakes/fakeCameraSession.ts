import type { CameraConfiguration, CameraPosition, CameraSession } from '@/services/Camera';

import type { FakeEnvironment } from './fakeEnvironment';
import { encodeFakeVideo } from './fakeVideo';
import { renderScene } from './renderScene';
import { simulateOutcome } from './scenario';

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
  const scene = getSceneName(environment, view);
  let sceneBytes: Promise<Uint8Array> | undefined;

  async function captureStill() {
    await simulateOutcome(scenario.camera, 'camera');
    const bytes = await (sceneBytes ??= renderScene(environment, scene));
    const byteCount = scenario.camera === 'corrupt' ? bytes.length >> 1 : bytes.length;
    return { type: 'jpeg' as const, bytes: bytes.slice(0, byteCount), needsMirroring: false };
  }

  return {
    capturePhoto: captureStill,
    captureFrame: captureStill,
    async startRecording(fileUri) {
      await simulateOutcome(scenario.camera, 'camera');
      const startMs = Date.now();
      const writeVideo = () =>
        fileStorage.writeBytes(
          fileStorage.getPath(fileUri),
          encodeFakeVideo({
            scene,
            width: 1080,
            height: view.configuration.type === 'video' ? 1920 : 1440,
            durationMs: Date.now() - startMs,
            hasAudio: view.configuration.type === 'video' && view.configuration.hasAudio,
            hasOverlay: false,
            location: null,
          }),
        );
      await writeVideo();
      let signalStop = () => {};
      const finished = new Promise<void>((resolve) => (signalStop = resolve)).then(writeVideo);
      return { finished, stop: async () => signalStop() };
    },
    focus: async () => undefined,
    lockExposureAndFocus: async () => undefined,
    unlockExposureAndFocus: async () => undefined,
  };
}
