/** Can end every timer set from now on, as killing the app's process would. */
export function trackTimers() {
  const real = { setTimeout, setInterval };
  const timers: NodeJS.Timeout[] = [];
  for (const name of ['setTimeout', 'setInterval'] as const) {
    globalThis[name] = new Proxy(real[name], {
      apply(set, _, args) {
        const timer = Reflect.apply(set, globalThis, args);
        timers.push(timer);
        return timer;
      },
    }) as never;
  }
  return {
    clear: () => timers.forEach(clearTimeout),
    stopTracking: () => Object.assign(globalThis, real),
  };
}
