import { useRef, useState } from 'react';

import { getErrorCode } from '@/domain/errors';

import { showErrorToast } from './toastStore';

export interface AsyncAction {
  isRunning: boolean;
  /** Ignores the call while an earlier one runs. A failure other than `cancelled` is shown. */
  run(action: () => Promise<unknown>, failureMessage: string): Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  // Two taps can arrive before the next render, so the guard cannot be state alone.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  return {
    isRunning,
    async run(action, failureMessage) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      await action().catch((error) => {
        if (getErrorCode(error) !== 'cancelled') showErrorToast(error, failureMessage);
      });
      isRunningRef.current = false;
      setIsRunning(false);
    },
  };
}
