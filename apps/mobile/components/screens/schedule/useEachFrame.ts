import { useEffect, useEffectEvent } from 'react';

const LONGEST_FRAME_MS = 50;

/** Runs on every frame while `isRunning`, with the seconds since the last. */
export function useEachFrame(isRunning: boolean, onFrame: (seconds: number) => void): void {
  const run = useEffectEvent(onFrame);
  useEffect(() => {
    if (!isRunning) return;
    let last = performance.now();
    let frame = 0;
    const tick = (): void => {
      const now = performance.now();
      run(Math.min(now - last, LONGEST_FRAME_MS) / 1000);
      last = now;
      frame = requestAnimationFrame(tick);
    };
    frame = requestAnimationFrame(tick);
    return () => cancelAnimationFrame(frame);
  }, [isRunning]);
}
