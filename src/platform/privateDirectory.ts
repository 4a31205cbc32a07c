import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { NativeMedia } from '@modules/native-media';

/** Creates a directory that no backup includes. Android's manifest turns backup off entirely. */
export function createPrivateDirectory(name: string): Directory {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true, intermediates: true });
  if (Platform.OS === 'ios') NativeMedia.excludeFromBackup(directory.uri);
  return directory;
}
