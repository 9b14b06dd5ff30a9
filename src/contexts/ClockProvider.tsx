import { useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/constants/time';
import { refreshTimeZone } from '@/services/platform/timeZone';
import type { CalendarSettings } from '@/types/preferences';
import { getLocalDayRange } from '@/utils/common/timeRanges';

import { useRequiredContext } from './useRequiredContext';

export interface Clock extends CalendarSettings {
  /** For display only: it advances once a minute. */
  now: Date;
}

/** expo-localization numbers weekdays from 1 for Sunday. */
const LOCALIZATION_MONDAY = 2;

const Context = createContext<Clock | null>(null);

/** Not `useCalendars`, which misses a change between 12 and 24 hours on Android. */
function readClock(): Clock {
  refreshTimeZone();
  const [calendar] = getCalendars();
  return {
    now: new Date(),
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? LOCALIZATION_MONDAY) - 1,
  };
}

/** Also invalidates every query at local midnight and on return to the foreground. */
export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const [clock, setClock] = useState(readClock);
  const { now } = clock;

  useEffect(() => {
    function advanceClock(): void {
      const nextNow = new Date();
      setClock((current) => ({ ...current, now: nextNow }));
      const isNewDay = getLocalDayRange(nextNow).start !== getLocalDayRange(now).start;
      if (isNewDay) void queryClient.invalidateQueries();
    }
    const timer = setTimeout(advanceClock, MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setClock(readClock());
      void queryClient.invalidateQueries();
    });
    return () => subscription.remove();
  }, [queryClient]);

  return <Context value={clock}>{children}</Context>;
}

export function useClock(): Clock {
  return useRequiredContext(Context, 'ClockProvider');
}
