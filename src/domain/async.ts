import { createAppError } from './errors';

/** Rejects with the `timeout` code unless `promise` settles within `timeoutMs`. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(createAppError('timeout', `No result within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function waitForMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createAppError('cancelled', 'The signal was aborted.');
}

export interface TaskQueue {
  /** Runs `task` after all earlier tasks have settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Counts the running task and the waiting ones. */
  getTaskCount(): number;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let taskCount = 0;
  return {
    enqueue(task) {
      taskCount += 1;
      const result = lastTask.then(task).finally(() => (taskCount -= 1));
      // The caller handles the rejection; it must not stop later tasks.
      lastTask = result.catch(() => undefined);
      return result;
    },
    getTaskCount: () => taskCount,
  };
}
