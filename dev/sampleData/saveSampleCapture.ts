import type { AppContext } from '@/application/appContext';
import { createCaptureContext } from '@/application/capture/captureContext';
import { savePhoto } from '@/application/capture/saveStill';
import { getActivePreset } from '@/application/preferences';
import type { Capture } from '@/domain/capture';
import { getLocalTime } from '@/domain/time';
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment';
import { renderScene } from '@dev/fakes/renderScene';

export interface SampleCapture {
  scene: string;
  ageMinutes: number;
  /** Stamps the photo as a check-in with this note. */
  note?: string;
  fields?: Partial<Capture>;
}

export const PENDING_FIELDS = {
  status: 'pending',
  libraryStatus: 'queued',
  libraryAssetId: null,
} as const;

const SAMPLE_SIZE = { width: 600, height: 800 };
const SAMPLE_FIX = { latitude: 41.89021, longitude: 12.49223, accuracyMeters: 6, isMocked: false };

/** Saves through the real pipeline. The capture is kept unless `fields` says otherwise. */
export async function saveSampleCapture(
  context: AppContext,
  environment: FakeEnvironment,
  { scene, ageMinutes, note, fields }: SampleCapture,
): Promise<Capture> {
  const time = getLocalTime(Date.now() - ageMinutes * 60_000);
  const preset = getActivePreset(context.preferences.getState());
  const bytes = await renderScene(environment, scene, SAMPLE_SIZE);
  const captureContext = {
    ...createCaptureContext(context, 'photo'),
    time,
    preset: note === undefined ? null : { ...preset, showPlace: true, customText: note },
    location: Promise.resolve({
      fix: { ...SAMPLE_FIX, timestampMs: time.epochMs },
      placeName: null,
    }),
  };
  return savePhoto(context, { type: 'jpeg', bytes, needsMirroring: false }, captureContext, {
    status: 'kept',
    libraryStatus: 'copied',
    libraryAssetId: `sample-${scene}`,
    ...fields,
  });
}
