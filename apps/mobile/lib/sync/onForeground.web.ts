/** Windows side by side are both visible, and a browser cannot pull to refresh, so focus counts too. */
export function onForeground(listener: () => void): () => void {
  const subscription = new AbortController();
  const { signal } = subscription;
  const ifVisible = (): void => {
    if (document.visibilityState === 'visible') listener();
  };
  document.addEventListener('visibilitychange', ifVisible, { signal });
  window.addEventListener('focus', ifVisible, { signal });
  return () => subscription.abort();
}
