/** Long enough for a camera that has just restarted to focus on the same code again. */
export const RESCAN_ABSENCE_MS = 2500;

/** Blocks a scanned code for as long as it stays in view, so that its result does not reopen. */
export interface RescanGuard {
  /** Records the codes of a frame. Those that were out of view for long enough are unblocked. */
  observe(keys: string[], nowMs: number): void;
  isBlocked(key: string): boolean;
  block(key: string, nowMs: number): void;
  /** Call when the camera starts: the time for which it was off is no absence. */
  resume(nowMs: number): void;
  clear(): void;
}

export function createRescanGuard(): RescanGuard {
  const lastSeenTimes = new Map<string, number>();
  return {
    observe(keys, nowMs) {
      for (const [key, lastSeenMs] of lastSeenTimes) {
        if (nowMs - lastSeenMs > RESCAN_ABSENCE_MS) lastSeenTimes.delete(key);
        else if (keys.includes(key)) lastSeenTimes.set(key, nowMs);
      }
    },
    isBlocked: (key) => lastSeenTimes.has(key),
    block: (key, nowMs) => void lastSeenTimes.set(key, nowMs),
    resume: (nowMs) => lastSeenTimes.forEach((_, key) => lastSeenTimes.set(key, nowMs)),
    clear: () => lastSeenTimes.clear(),
  };
}
