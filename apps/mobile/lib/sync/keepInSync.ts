import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '@/lib/api/apiUrl';
import { onWake } from './onWake';
import { sendable } from './rules/dependencies';
import type { SyncEngine } from './SyncEngine';
import { useSyncStatus } from './syncStatus';

const POLL_MS = 60_000;
const SLOW_MS = 3000;

// Left alone, netinfo asks Google. It need not ask at all: each sync shows if the backend answers.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async ({ ok }) => ok,
  reachabilityShouldRun: () => false,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

/** An edit on its way is no news, so waiting ones are mentioned only after a while. */
function watchForSlowness({ store }: SyncEngine): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    clearTimeout(timer);
    const [oldest] = sendable(store.snapshot.state.queue);
    const leftMs = oldest ? Date.parse(oldest.queuedAt) + SLOW_MS - Date.now() : Infinity;
    useSyncStatus.setState({ isSlow: leftMs <= 0 });
    if (oldest && leftMs > 0) timer = setTimeout(check, Math.min(leftMs, SLOW_MS));
  };
  check();
  const unsubscribe = store.subscribe(check);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Syncs on reconnect, on foreground and on a timer. Gives the function that ends it. */
export function keepInSync(engine: SyncEngine): () => void {
  const stopNetInfo = NetInfo.addEventListener((network) => {
    const isConnected = network.isConnected !== false;
    const wasConnected = useSyncStatus.getState().isConnected;
    useSyncStatus.setState({ isConnected });
    if (isConnected && !wasConnected) void engine.refresh();
  });
  const stopWaking = onWake(() => {
    // iOS does not report what happened to the network in the background.
    void NetInfo.refresh();
    void engine.refresh();
  });
  const timer = setInterval(() => {
    if (AppState.currentState === 'active') engine.poll();
  }, POLL_MS);
  const stopWatching = watchForSlowness(engine);

  return () => {
    stopNetInfo();
    stopWaking();
    clearInterval(timer);
    stopWatching();
  };
}
