import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { createAppError } from '@/domain/errors';
import type { ImagePicker, PickedImage } from '@/services/ImagePicker';
import { NativeMedia } from '@modules/native-media';

import { removeFile, writeNativeOutput } from './writeNativeOutput';

const JPEG_QUALITY = 95;

function removeCopies(images: PickedImage[]): void {
  for (const { uri } of images) if (uri) removeFile(new File(uri));
}

export const imagePicker: ImagePicker = {
  async pickImages(maximumCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maximumCount > 1,
      selectionLimit: maximumCount,
      orderedSelection: true,
      // With any other quality or mode, the library decodes the whole image instead of copying it.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    // For an unknown type, Android returns the URI of the user's original, which must not be moved.
    const images = (assets ?? []).map(({ type, uri, width, height }) => ({
      uri: type ? uri : null,
      width,
      height,
    }));
    // Android's document picker, which replaces a missing photo picker, ignores the limit.
    removeCopies(images.slice(maximumCount));
    return images.slice(0, maximumCount);
  },

  removeCopies,

  writeReducedJpeg: (sourceUri, outputUri, maxSide) =>
    writeNativeOutput(outputUri, async () => {
      if (await NativeMedia.writeReducedJpeg(sourceUri, outputUri, maxSide, JPEG_QUALITY)) return;
      throw createAppError('unsupported_image', 'sourceUri cannot be decoded.');
    }),
};
