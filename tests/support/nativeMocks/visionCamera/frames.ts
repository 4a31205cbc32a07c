import { isolateWorklet } from '../../isolateWorklet';

const ROW_PADDING = 12;

/**
 * Returns a frame with padded rows, whose memory is overwritten by `dispose`. `rows` holds one
 * luminance for each pixel of a `yuv` frame, and [red, green, blue] for an `rgb` frame.
 */
export function createFrame(platform, rows, { orientation = 'up', isMirrored = false } = {}) {
  const isIos = platform === 'ios';
  const isRgb = Array.isArray(rows[0][0]);
  const toBytes = (pixel) => (isRgb ? [...(isIos ? [...pixel].reverse() : pixel), 255] : [pixel]);
  const width = rows[0].length;
  const bytesPerRow = width * (isRgb ? 4 : 1) + ROW_PADDING;
  const bytes = new Uint8Array(bytesPerRow * rows.length).fill(7);
  rows.forEach((row, y) => bytes.set(row.flatMap(toBytes), y * bytesPerRow));

  const plane = { bytesPerRow, getPixelBuffer: () => bytes.buffer };
  const rgbFormat = isIos ? 'rgb-bgra-8-bit' : 'rgb-rgba-8-bit';
  const isPacked = isIos && isRgb;
  const frame = {
    width,
    height: rows.length,
    orientation,
    isMirrored,
    pixelFormat: isRgb ? rgbFormat : 'yuv-420-8-bit-full',
    ...(isPacked ? plane : { bytesPerRow: 0 }),
    getPlanes: () => (isPacked ? [] : [plane]),
    isValid: true,
    dispose() {
      frame.isValid = false;
      bytes.fill(0);
    },
  };
  return frame;
}

function scheduleRemoteFunction(remoteFunction, result) {
  'worklet';
  remoteFunction.schedule(result);
}

/** As on a phone, a captured plain function can be reached only through `scheduleOnRN`. */
function isolateFrameCallback(callback) {
  const entries = Object.entries(callback.__closure).map(([name, value]) => {
    if (name === 'scheduleOnRN') return [name, scheduleRemoteFunction];
    if (typeof value !== 'function' || value.__workletHash) return [name, value];
    const schedule = (result) => Promise.resolve().then(() => value(result));
    return [name, { __typename__: 'RemoteFunction', schedule }];
  });
  return isolateWorklet(
    Object.assign(() => {}, callback, { __closure: Object.fromEntries(entries) }),
  );
}

export function runOnFrameThread(output, task) {
  output.thread.isCurrent = true;
  try {
    task();
  } finally {
    output.thread.isCurrent = false;
  }
}

/** Runs each frame callback from its serialized code, in an empty context. */
export const provider = {
  createRuntimeForThread: () => ({
    setOnFrameCallback(output, callback) {
      const isolated = callback && isolateFrameCallback(callback);
      runOnFrameThread(output, () => output.setOnFrameCallback(isolated));
    },
  }),
};
