/**
 * CameraX's `OperationCanceledException`, and both errors of the iOS metering task. That task
 * times out when the scene needs no adjustment, which is no failure.
 */
const CANCELLATION_PATTERN = /OperationCanceledException|metering operation has/;

/** Resolves also when a newer command, or the camera closing, supersedes `command`. */
export async function ignoreCancellation(command: Promise<void>): Promise<void> {
  try {
    await command;
  } catch (error) {
    if (!CANCELLATION_PATTERN.test(String(error))) throw error;
  }
}
