import type { CameraController, FocusOptions, MeteringPoint } from 'react-native-vision-camera';

import { waitForMs } from '@/domain/async';
import type { ProSettings } from '@/domain/capture';

import { getMeteringModes } from './capabilities';
import { measureExposure, setExposureBias, setIso, setWhiteBalance } from './manualControls';
import { ignoreCancellation } from './nativeErrors';

const AUTO_SETTINGS: ProSettings = { ev: 0, iso: null, wbKelvin: null };
/** The time that automatic exposure and white balance get to converge before they are fixed. */
const CONVERGENCE_MS = 500;
const FOCUS_RESET_SECONDS = 5;

export type Metering = ReturnType<typeof createMetering>;

/**
 * Coordinates focus, the lock and Pro settings, which overwrite each other natively: metering
 * returns exposure to automatic, and `resetFocus` is the only way back from manual values.
 */
export function createMetering(controller: CameraController, onError: (error: Error) => void) {
  const modes = getMeteringModes(controller.device);
  let proSettings: ProSettings | undefined;
  let meteredExposure: number | null = null;
  let pendingMetering: Promise<void> | null = null;
  let isClosed = false;

  const getSettings = () => proSettings ?? AUTO_SETTINGS;
  const hasManualValue = () => getSettings().iso !== null || getSettings().wbKelvin !== null;

  // Not awaited: Android settles a command only once automatic exposure has converged.
  const sendCommand = (command: Promise<void>) => ignoreCancellation(command).catch(onError);

  function applySettings() {
    const { ev, iso, wbKelvin } = getSettings();
    const hasManualIso = iso !== null && controller.device.supportsExposureLocking;
    if (!hasManualIso) sendCommand(setExposureBias(controller, ev));
    if (pendingMetering) return;
    if (hasManualIso) {
      meteredExposure ??= measureExposure(controller);
      sendCommand(setIso(controller, iso, meteredExposure * 2 ** ev));
    }
    if (wbKelvin !== null) sendCommand(setWhiteBalance(controller, wbKelvin));
  }

  /** Applies the settings again once `operation` ends, unless a newer one has replaced it. */
  function runMetering(operation: Promise<void>): Promise<void> {
    const metering = ignoreCancellation(operation).finally(() => {
      if (pendingMetering !== metering || isClosed) return;
      pendingMetering = null;
      meteredExposure = null;
      applySettings();
    });
    pendingMetering = metering;
    return metering;
  }

  async function focusTo(point: MeteringPoint, options: FocusOptions) {
    if (modes.length > 0) await controller.focusTo(point, { ...options, modes });
  }

  const lockAt = (point: MeteringPoint) =>
    focusTo(point, { adaptiveness: 'locked', autoResetAfter: null });

  async function resetToAutomatic(lockPoint: MeteringPoint | null) {
    await controller.resetFocus();
    if (lockPoint) await lockAt(lockPoint);
    else if (hasManualValue()) await waitForMs(CONVERGENCE_MS);
  }

  /** Meters again, locked at `lockPoint` if there is one. */
  const restart = (lockPoint: MeteringPoint | null) => runMetering(resetToAutomatic(lockPoint));

  return {
    restart,

    /** In Pro mode the point is kept, because the timed reset would end manual exposure. */
    focus: (point: MeteringPoint) =>
      runMetering(
        focusTo(point, {
          adaptiveness: 'continuous',
          autoResetAfter: proSettings ? null : FOCUS_RESET_SECONDS,
        }),
      ),

    lock: (point: MeteringPoint) => runMetering(lockAt(point)),

    setProSettings(settings: ProSettings | undefined, lockPoint: MeteringPoint | null) {
      const previous = getSettings();
      proSettings = settings;
      const { iso, wbKelvin } = getSettings();
      const returnsToAuto =
        (previous.iso !== null && iso === null) ||
        (previous.wbKelvin !== null && wbKelvin === null);
      if (returnsToAuto) sendCommand(restart(lockPoint));
      applySettings();
    },

    /** Resolves once a photo would have the manual values. */
    async waitForManualValues() {
      while (pendingMetering && hasManualValue() && !isClosed) {
        await Promise.allSettled([pendingMetering]);
      }
    },

    close() {
      isClosed = true;
      // Cancels the timed reset, which on iOS would outlive the session's configuration.
      sendCommand(controller.resetFocus());
    },
  };
}
