export type Clock = () => Date;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The clock's time plus `offsetMs`, as the database holds it. */
export function instant(clock: Clock, offsetMs = 0): string {
  return new Date(clock().getTime() + offsetMs).toISOString();
}

export interface MovableClock {
  now: Clock;
  advance(ms: number): void;
  set(time: Date): void;
}

/** A clock that runs with `base` and can be put forward or back. */
export function movableClock(base: Clock = () => new Date()): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(base().getTime() + offsetMs),
    advance: (ms) => {
      offsetMs += ms;
    },
    set: (time) => {
      offsetMs = time.getTime() - base().getTime();
    },
  };
}
