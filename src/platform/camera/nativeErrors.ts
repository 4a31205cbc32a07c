/** Messages rather than class names, which code shrinking renames on Android. */
const CANCELLATION_PATTERNS = [
  /cancel/i,
  /Camera is not active/,
  /updated with new options|There is a new/,
  // The iOS metering task times out when the scene needs no adjustment, which is no failure.
  /metering operation has timeouted/,
];

/** Resolves also when a newer command, or the camera closing, supersedes `command`. */
export async function ignoreCancellation(command: Promise<void>): Promise<void> {
  try {
    await command;
  } catch (error) {
    // Further lines are Android's stack trace.
    const [summary] = String(error).split('\n');
    if (!CANCELLATION_PATTERNS.some((pattern) => pattern.test(summary))) throw error;
  }
}
