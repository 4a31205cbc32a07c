import type { AppContext } from '../appContext';
import type { ExportedFile } from './shareExport';

/**
 * Returns the JPEG at `jpegPath` in the format chosen in Settings: as a HEIC written to
 * `heicPath`, or unchanged if JPEG is chosen or the encoder is unsupported or fails.
 */
export async function convertToPreferredFormat(
  context: AppContext,
  jpegPath: string,
  heicPath: string,
): Promise<ExportedFile> {
  const { heicEncoder, fileStorage } = context.services;
  const jpegFile = { path: jpegPath, mimeType: 'image/jpeg' };
  if (context.preferences.getState().settings.photoFormat !== 'heic') return jpegFile;
  try {
    if (!(await heicEncoder.isSupported())) return jpegFile;
    await heicEncoder.encode(fileStorage.getUri(jpegPath), fileStorage.getUri(heicPath));
    return { path: heicPath, mimeType: 'image/heic' };
  } catch {
    return jpegFile;
  }
}
