import { Platform } from 'react-native';
import {
  CommonResolutions,
  VisionCamera,
  type CameraFrameOutput,
  type Frame,
  type RuntimeThread,
} from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { scheduleOnRN } from 'react-native-worklets';

import { createTaskQueue } from '@/domain/async';
import { createAppError } from '@/domain/errors';

export interface FrameStream {
  output: CameraFrameOutput;
  runtime: RuntimeThread;
}

export interface FrameReader {
  /**
   * Runs the worklet `convert` on the next frame, on the frame thread. Calls run in order.
   * `discard` receives a result that arrives after `close`.
   */
  readFrame<Result>(
    convert: (frame: Frame) => Result,
    discard?: (result: Result) => void,
  ): Promise<Result>;
  /** Rejects pending reads with `cancelled`. */
  close(): void;
}

/** Android needs several frames to resume a stream, so it stays attached between close reads. */
const IDLE_TIMEOUT_MS = 1000;

/** Its orientation stays `up`, so each frame's metadata leads to the portrait viewfinder. */
export function createFrameStream(pixelFormat: 'rgb' | 'yuv'): FrameStream {
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    pixelFormat,
    // iOS rotates and mirrors in hardware. Android would rotate every frame on the CPU.
    enablePhysicalBufferRotation: Platform.OS === 'ios',
    enablePreviewSizedOutputBuffers: false,
    enableCameraMatrixDelivery: false,
    allowDeferredStart: true,
    dropFramesWhileBusy: true,
  });
  return { output, runtime: provider.createRuntimeForThread(output.thread) };
}

function requestFrame<Result>(
  { output, runtime }: FrameStream,
  convert: (frame: Frame) => Result,
  onResult: (result: Result) => void,
  onFailure: (message: string) => void,
) {
  runtime.setOnFrameCallback(output, (frame) => {
    'worklet';
    try {
      output.setOnFrameCallback((unusedFrame) => {
        unusedFrame.dispose();
        return true;
      });
      scheduleOnRN(onResult, convert(frame));
    } catch (error) {
      scheduleOnRN(onFailure, String(error));
    } finally {
      frame.dispose();
    }
  });
}

/** While no read is pending or recent, the output has no callback and no frame reaches JS. */
export function createFrameReader(stream: FrameStream): FrameReader {
  const queue = createTaskQueue();
  let isClosed = false;
  let rejectPendingRead: ((error: Error) => void) | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const detachCallback = () => stream.runtime.setOnFrameCallback(stream.output, undefined);
  const createClosedError = () => createAppError('cancelled', 'The camera closed before a frame.');

  const readNextFrame: FrameReader['readFrame'] = async (convert, discard) => {
    if (isClosed) throw createClosedError();
    clearTimeout(idleTimer);
    try {
      return await new Promise((resolve, reject) => {
        rejectPendingRead = reject;
        requestFrame(
          stream,
          convert,
          (result) => (isClosed ? discard?.(result) : resolve(result)),
          (message) => reject(new Error(message)),
        );
      });
    } finally {
      if (!isClosed) idleTimer = setTimeout(detachCallback, IDLE_TIMEOUT_MS);
    }
  };

  return {
    readFrame: (convert, discard) => queue.enqueue(() => readNextFrame(convert, discard)),
    close() {
      isClosed = true;
      clearTimeout(idleTimer);
      detachCallback();
      rejectPendingRead?.(createClosedError());
    },
  };
}
