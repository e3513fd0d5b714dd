import type { IsoDate } from '@chagok/scheduler';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDateOf } from './localDate';

const CHECK_EVERY_MS = 30_000;

/** Has a value that follows the clock read again twice a minute, and when the app comes back. */
export function subscribeToClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

export function currentDate(): IsoDate {
  return localDateOf(new Date());
}

/** Follows midnight. Call it once in a screen and pass the date down to rows. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, currentDate);
}
