import { SECOND_MS } from '@tender-finder/domain/time';
import { reaction } from 'mobx';
import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from './platform';
import { useResumeEffect } from './use-resume-effect';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** The server's time, kept current. Call it once per screen and pass it to rows. */
export function useNow(): Date {
  const { clock } = usePlatform();
  const [now, setNow] = useState(() => clock.now());
  const refresh = useCallback(() => setNow(clock.now()), [clock]);

  useResumeEffect(refresh);
  useEffect(() => reaction(() => clock.offsetMs, refresh), [clock, refresh]);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh]);
  return now;
}
