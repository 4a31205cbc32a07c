import { Platform } from 'react-native';
import type { CameraPhotoOutput } from 'react-native-vision-camera';

import type { JpegStill } from '@/domain/still';
import { setJpegRotation } from '@/imaging/setJpegRotation';
import type { FlashMode } from '@/services/Camera';

import { getFrameRotation } from './frameLayout';

export interface PhotoOptions {
  flash: FlashMode;
  playsSound: boolean;
}

export async function captureJpeg(
  output: CameraPhotoOutput,
  { flash, playsSound }: PhotoOptions,
): Promise<JpegStill> {
  const photo = await output.capturePhoto({ flashMode: flash, enableShutterSound: playsSound }, {});
  try {
    // Both branches copy `bytes`, which can be a view of the image that `dispose` closes.
    const bytes = new Uint8Array(await photo.getFileDataAsync());
    // iOS writes the rotation and the mirroring into the EXIF orientation.
    if (Platform.OS === 'ios') return { type: 'jpeg', bytes: bytes.slice(), needsMirroring: false };
    return {
      type: 'jpeg',
      // On devices with CameraX's ImageCaptureRotationOptionQuirk, EXIF lacks the rotation.
      bytes: setJpegRotation(bytes, getFrameRotation(photo)),
      needsMirroring: photo.isMirrored,
    };
  } finally {
    photo.dispose();
  }
}
