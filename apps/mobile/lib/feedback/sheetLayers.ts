import { useEffect, useEffectEvent, useId } from 'react';
import { create } from 'zustand';
import { holdLastTap } from './taps';

interface Layer {
  id: string;
  close: () => void;
}

const useLayers = create<Layer[]>(() => []);

/** Counts the caller as an open sheet, and tells whether it is the top one. */
export function useSheetLayer(onClose: () => void): boolean {
  const id = useId();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    holdLastTap();
    useLayers.setState((layers) => [...layers, { id, close: () => close() }], true);
    return () => useLayers.setState((layers) => layers.filter((open) => open.id !== id), true);
  }, [id]);
  return useLayers((layers) => !layers.slice(0, -1).some((under) => under.id === id));
}

/** Android's Back reaches only the outermost sheet, which holds the native window. */
export function closeTopSheet(): void {
  useLayers.getState().at(-1)?.close();
}

export function useIsSheetOpen(): boolean {
  return useLayers((layers) => layers.length > 0);
}
