import type {
  CameraDevice,
  CameraOutput,
  CameraSessionConnection,
  Constraint,
} from 'react-native-vision-camera';

import { getMainLensZoom } from './capabilities';
import type { Outputs } from './outputs';

interface ConnectionOptions {
  device: CameraDevice;
  preview: CameraOutput;
  outputs: Outputs;
  zoomFactor: number;
}

export function buildConnection(options: ConnectionOptions): CameraSessionConnection {
  const { device, preview, outputs, zoomFactor } = options;
  const { photo, video, frames, codes } = outputs;
  const attachedOutputs = [photo, video, frames?.output, codes].filter((output) => !!output);

  // iOS selects one format for all outputs, weighting earlier constraints higher. The preview
  // asks for the screen's resolution, so it takes part only where no other stream sets a size.
  const sizedOutputs = video || frames ? attachedOutputs : [...attachedOutputs, preview];
  const constraints = sizedOutputs.map<Constraint>((output) => ({ resolutionBias: output }));
  if (video && !photo) constraints.push({ videoStabilizationMode: 'standard' });

  // `auto` mirrors the front preview on both platforms, but not the other outputs.
  const mirrorMode = device.position === 'front' ? 'on' : 'off';
  return {
    input: device,
    outputs: [
      { output: preview, mirrorMode: 'auto' },
      ...attachedOutputs.map((output) => ({ output, mirrorMode }) as const),
    ],
    constraints,
    initialZoom: zoomFactor * getMainLensZoom(device),
  };
}
