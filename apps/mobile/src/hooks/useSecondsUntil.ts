import {useEffect, useState} from 'react';

/** Counts down, to 0, the whole seconds left until an instant on the device's clock. */
export const useSecondsUntil = (epochMs: number): number => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => {
      setNow(Date.now());
      if (Date.now() >= epochMs) clearInterval(timer);
    }, 250);
    return () => clearInterval(timer);
  }, [epochMs]);
  return Math.max(0, Math.ceil((epochMs - now) / 1000));
};
