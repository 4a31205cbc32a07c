import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `load` once and returns its result: undefined until it resolves, and if it rejects. */
export function useResolvedValue<Value>(load: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();
  const loadValue = useEffectEvent(load);
  useEffect(() => {
    loadValue().then(setValue, () => undefined);
  }, []);
  return value;
}
