import { useEffect, useState } from 'react';

import { getDayKey, getLocalTime, type ZonedTime } from '@/domain/time';

const CHECK_INTERVAL_MS = 10_000;

/** Returns a time in the current day. It changes after midnight, so `Today` labels stay true. */
export function useToday(): ZonedTime {
  const [today, setToday] = useState(getLocalTime);
  useEffect(() => {
    const timer = setInterval(() => {
      const now = getLocalTime();
      if (getDayKey(now) !== getDayKey(today)) setToday(now);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [today]);
  return today;
}
