import type { Size } from '@/domain/geometry';
import type { Coordinates } from '@/domain/location';

/** The size is upright, after the track's rotation. */
export interface VideoInfo extends Size {
  durationMs: number;
}

export interface VideoRange {
  uri: string;
  startMs: number;
  endMs: number;
}

export interface VideoExportRequest {
  /** Joined in order, with their audio. */
  ranges: VideoRange[];
  /** A transparent PNG that is scaled over the whole upright frame. */
  overlayUri: string | null;
  /** The output's only location tag. Null writes none, whatever the input holds. */
  location: Coordinates | null;
  outputUri: string;
}

export interface VideoExporter {
  /** @throws When the file is not a playable video. */
  getVideoInfo(fileUri: string): Promise<VideoInfo>;
  exportVideo(request: VideoExportRequest): Promise<void>;
  /** Writes the first frame as an upright JPEG. */
  writePoster(fileUri: string, outputUri: string): Promise<void>;
}
