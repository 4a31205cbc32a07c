import { useEffect, useEffectEvent, useState } from 'react';

import type { Reader } from '@/data/database';

import { useAppContext } from './AppContextProvider';

export interface QueryResult<Data> {
  /** Undefined until the first result. A new key keeps the previous data until its own arrives. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Runs `query` now, after each write to `table` and whenever `key` changes.
 * `key` lists the JSON values that `query` depends on.
 */
export function useDatabaseQuery<Data>(
  table: string,
  query: (reader: Reader) => Promise<Data>,
  key: unknown[] = [],
): QueryResult<Data> {
  const { database } = useAppContext();
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(0);
  const serializedKey = JSON.stringify(key);
  const runQuery = useEffectEvent(() => query(database));

  useEffect(() => {
    let isCurrent = true;
    const refreshResult = () =>
      runQuery().then(
        (data) => isCurrent && setResult({ data, hasFailed: false }),
        () => isCurrent && setResult({ hasFailed: true }),
      );
    void refreshResult();
    const unsubscribe = database.subscribe(table, refreshResult);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, table, serializedKey, attemptCount]);

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    retry: () => setAttemptCount((count) => count + 1),
  };
}
