import { AppState } from 'react-native';

/** Calls back when the app comes to the front. Gives the function that unsubscribes. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
