import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import MultipleFileShare from 'react-native-share';

import type { Sharing } from '@/services/Sharing';

/** On Android the receiving app can still be reading a file after `shareFiles` resolves. */
export const sharing: Sharing = {
  async shareFiles(files) {
    if (files.length === 1) {
      await shareAsync(files[0].uri, { mimeType: files[0].mimeType });
    } else if (files.length > 1) {
      await MultipleFileShare.open({ urls: files.map((file) => file.uri), failOnCancel: false });
    }
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
