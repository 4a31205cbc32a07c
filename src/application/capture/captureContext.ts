import type { CaptureMode, ProSettings } from '@/domain/capture';
import type { ResolvedLocation } from '@/domain/location';
import type { Stamp } from '@/domain/stamp';
import { getLocalTime, type ZonedTime } from '@/domain/time';
import { createWatermark, createWatermarkText } from '@/domain/watermark';
import type { WatermarkPreset } from '@/domain/watermarkPreset';

import type { AppContext } from '../appContext';
import { needsLocation } from '../location/locationAccess';
import { getAppliedPreset } from '../preferences';

/** A snapshot at the shutter time. Later changes to the settings or the clock do not affect it. */
export interface CaptureContext {
  time: ZonedTime;
  mode: CaptureMode;
  proSettings: ProSettings | null;
  preset: WatermarkPreset | null;
  savesLocation: boolean;
  /** The status that the saved capture gets. */
  status: 'pending' | 'kept';
  /** Never rejects, and resolves within 5 s. */
  location: Promise<ResolvedLocation | null>;
}

/** Call it at the shutter moment. It does not wait. */
export function createCaptureContext(
  context: AppContext,
  mode: CaptureMode,
  proSettings: ProSettings | null = null,
): CaptureContext {
  const preferences = context.preferences.getState();
  return {
    time: getLocalTime(),
    mode,
    proSettings,
    preset: getAppliedPreset(preferences),
    savesLocation: preferences.settings.saveLocation,
    status: preferences.settings.previewBeforeSave ? 'pending' : 'kept',
    location: needsLocation(preferences)
      ? context.locationTracker.waitForLocation()
      : Promise.resolve(null),
  };
}

export function createStamp(
  captureContext: CaptureContext,
  location: ResolvedLocation | null,
): Stamp {
  const { time, mode, proSettings, preset, savesLocation } = captureContext;
  const watermark = preset && createWatermark(preset, time, location);
  const coordinates =
    savesLocation && location
      ? { latitude: location.fix.latitude, longitude: location.fix.longitude }
      : null;
  return {
    watermark,
    coordinates,
    fields: {
      mode,
      createdAt: new Date(time.epochMs).toISOString(),
      utcOffsetMinutes: time.utcOffsetMinutes,
      latitude: coordinates?.latitude ?? null,
      longitude: coordinates?.longitude ?? null,
      watermarkPresetId: watermark && preset.id,
      watermarkText: watermark && createWatermarkText(preset, time, location),
      proSettings,
    },
  };
}
