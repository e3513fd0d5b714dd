import { AppState } from 'react-native';

/** Waits for the next frame to be painted. In the background there are no frames to wait for. */
export function afterPaint(work: () => void): void {
  if (AppState.currentState === 'active') requestAnimationFrame(() => setTimeout(work));
  else work();
}
