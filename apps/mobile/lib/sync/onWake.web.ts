/** Windows side by side are both visible, and a browser cannot pull to refresh, so focus counts too. */
export function onWake(listener: () => void): () => void {
  const subscription = new AbortController();
  const { signal } = subscription;
  const ifVisible = (): void => {
    if (document.visibilityState === 'visible') listener();
  };
  document.addEventListener('visibilitychange', ifVisible, { signal });
  window.addEventListener('focus', ifVisible, { signal });
  // netinfo ignores this event in browsers that have `navigator.connection`.
  window.addEventListener('online', listener, { signal });
  return () => subscription.abort();
}
