import { Platform } from 'react-native';
import {
  VisionCamera,
  type CameraController,
  type CameraSession,
  type CameraSessionConnection,
} from 'react-native-vision-camera';

import { createTaskQueue } from '@/domain/async';

export interface SessionClient {
  createConnection(): Promise<CameraSessionConnection>;
  /** Called after the configuration, and again whenever the system restarts the camera. */
  onStarted(controller: CameraController): void;
  onError(error: Error): void;
  onInterruptionChange(isInterrupted: boolean): void;
}

// Every viewfinder shares one session: on Android, configuring a session unbinds all others.
let session: CameraSession | undefined;
let owner: { client: SessionClient; controller?: CameraController } | null = null;
const queue = createTaskQueue();

function notifyStarted() {
  if (owner?.controller) owner.client.onStarted(owner.controller);
}

async function createSession(): Promise<CameraSession> {
  const created = await VisionCamera.createCameraSession(false);
  created.addOnStartedListener(notifyStarted);
  created.addOnErrorListener((error) => owner?.client.onError(error));
  created.addOnInterruptionStartedListener(() => owner?.client.onInterruptionChange(true));
  created.addOnInterruptionEndedListener(() => owner?.client.onInterruptionChange(false));
  return created;
}

async function stopSession() {
  if (owner || !session) return;
  await session.stop();
  // An Android session cannot start again once its Activity is destroyed, which JS can outlive.
  if (Platform.OS === 'android') {
    session.dispose();
    session = undefined;
  }
}

/**
 * Configures and starts the session for `client`, replacing any earlier client. Returns the
 * function that releases it. The session stops unless another client has acquired it by then.
 */
export function acquireSession(client: SessionClient): () => void {
  const claim: NonNullable<typeof owner> = { client };
  owner = claim;

  async function startSession() {
    session ??= await createSession();
    const connection = await client.createConnection();
    if (owner !== claim) return;
    const [controller] = await session.configure([connection]);
    if (owner !== claim) return;
    await session.start();
    claim.controller = controller;
    // Android opens the camera after `start` resolves, and then calls the started listener.
    if (owner === claim && session.isRunning) notifyStarted();
  }

  queue.enqueue(startSession).catch((error: Error) => {
    if (owner === claim) client.onError(error);
  });

  return () => {
    if (owner !== claim) return;
    owner = null;
    queue.enqueue(stopSession).catch(client.onError);
  };
}
