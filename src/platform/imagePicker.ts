import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImagePicker } from '@/services/ImagePicker';

/** At quality 1 Android copies the original file, and Skia cannot decode HEIC. */
const TRANSCODING_QUALITY = 0.95;

export const imagePicker: ImagePicker = {
  async pickImages(maximumCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maximumCount > 1,
      selectionLimit: maximumCount,
      orderedSelection: true,
      quality: TRANSCODING_QUALITY,
      // iOS converts HEIC to JPEG only in this mode.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    // Android's document picker, which replaces a missing photo picker, ignores the limit.
    // The surplus copies can hold a location, so they do not stay in the cache.
    const images = (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
    for (const { uri } of images.slice(maximumCount)) new File(uri).delete();
    return images.slice(0, maximumCount);
  },
};
