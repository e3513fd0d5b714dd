import { useRef, useState } from 'react';

const SLOW_MS = 200;

/**
 * Runs the action unless it is running already. Only a slow run is reported as busy, so that a quick
 * one draws nothing ahead of its result.
 */
export function useOneAtATime(action: () => Promise<unknown>): {
  run: () => void;
  isBusy: boolean;
} {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const run = (): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    const timer = setTimeout(() => setBusy(true), SLOW_MS);
    void action().finally(() => {
      isRunning.current = false;
      clearTimeout(timer);
      setBusy(false);
    });
  };
  return { run, isBusy };
}
