import { File } from 'expo-file-system';

import { runWrite } from './storageErrors';

export function removeFile(file: File): void {
  if (file.exists) file.delete();
}

/** Runs a native `write` to `outputUri`, replacing an earlier file and leaving no partial one. */
export async function writeNativeOutput(
  outputUri: string,
  write: () => Promise<void>,
): Promise<void> {
  const output = new File(outputUri);
  try {
    await runWrite(() => {
      output.parentDirectory.create({ idempotent: true, intermediates: true });
      // AVAssetExportSession fails when its output exists, as it does after an interrupted export.
      removeFile(output);
      return write();
    });
  } catch (error) {
    removeFile(output);
    throw error;
  }
}
