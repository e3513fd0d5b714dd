type Shifted = typeof globalThis & { RealDate?: DateConstructor };

/** Wednesday 6 January 2027, 10:00 in Seoul. */
export const DEFAULT_NOW = '2027-01-06T10:00:00+09:00';

/**
 * Moves `Date` by a fixed amount, so that time still flows and timers stay real. It is sent to
 * the browser as text, so it uses nothing from outside itself.
 */
export function shiftDate(offsetMs: number) {
  const scope = globalThis as Shifted;
  const RealDate = (scope.RealDate ??= Date);
  scope.Date = new Proxy(RealDate, {
    construct(target, args, newTarget) {
      return Reflect.construct(target, args.length ? args : [target.now() + offsetMs], newTarget);
    },
    get(target, key) {
      return key === 'now' ? () => target.now() + offsetMs : Reflect.get(target, key);
    },
  });
}

/** The shift that makes it this time now. */
export function offsetTo(now: string) {
  return Date.parse(now) - ((globalThis as Shifted).RealDate ?? Date).now();
}
