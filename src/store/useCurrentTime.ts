import { useEffect, useState } from 'react';

import { getLocalTime, type ZonedTime } from '@/domain/time';

/** Returns the local time, updated at each full second while `isRunning`. */
export function useCurrentTime(isRunning: boolean): ZonedTime {
  const [time, setTime] = useState(getLocalTime);
  useEffect(() => {
    if (!isRunning) return;
    const updateTime = () => {
      setTime(getLocalTime());
      timer = setTimeout(updateTime, 1000 - (Date.now() % 1000));
    };
    let timer = setTimeout(updateTime, 0);
    return () => clearTimeout(timer);
  }, [isRunning]);
  return time;
}
