import { photoIdOf, type PhotoSize } from '@chagok/contract';
import { useEffect, useState } from 'react';
import { api } from '@/lib/api/client';
import { useIsOnline } from '@/lib/sync/syncStatus';
import { localPhotoUri, releasePhotoUri, savePhotoCopy } from './photoFiles';

/** Another device may still be uploading the photo, so a missing one is asked for again. */
const FIRST_RETRY_MS = 3000;
const LONGEST_RETRY_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function download(
  path: string,
  size: PhotoSize,
  signal: AbortSignal,
): Promise<string | null> {
  const { data } = await api.get<ArrayBuffer>(path, {
    params: { size },
    responseType: 'arraybuffer',
    // The system's HTTP cache would keep a copy that signing out cannot erase.
    headers: { 'Cache-Control': 'no-store' },
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  await savePhotoCopy(photoIdOf(path), size, data);
  return localPhotoUri(photoIdOf(path), size);
}

/** From the device if it is there, else fetched and kept. Undefined while loading, null if missing. */
export function usePhotoUri(path: string, size: PhotoSize): string | null | undefined {
  const isOnline = useIsOnline();
  const [uri, setUri] = useState<string | null>();
  const isShown = typeof uri === 'string';

  useEffect(() => {
    if (isShown) return;
    const controller = new AbortController();
    const { signal } = controller;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const load = async (retryMs: number): Promise<void> => {
      const found = await localPhotoUri(photoIdOf(path), size)
        .then((local) => local ?? (isOnline ? download(path, size, signal) : null))
        .catch(() => null);
      if (signal.aborted) {
        if (found) releasePhotoUri(found);
        return;
      }
      setUri(found);
      if (!found) timer = setTimeout(() => load(Math.min(retryMs * 2, LONGEST_RETRY_MS)), retryMs);
    };
    void load(FIRST_RETRY_MS);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [path, size, isOnline, isShown]);

  useEffect(() => (uri ? () => releasePhotoUri(uri) : undefined), [uri]);
  return uri;
}
