import { Platform } from 'react-native';
import type { CameraPhotoOutput } from 'react-native-vision-camera';

import type { JpegStill } from '@/domain/still';
import type { FlashMode } from '@/services/Camera';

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
    return {
      type: 'jpeg',
      // Android's buffer is a view of the image that `dispose` closes.
      bytes: new Uint8Array(await photo.getFileDataAsync()).slice(),
      // iOS writes the mirroring into the EXIF orientation, and Android only the rotation.
      needsMirroring: Platform.OS === 'android' && photo.isMirrored,
    };
  } finally {
    photo.dispose();
  }
}
