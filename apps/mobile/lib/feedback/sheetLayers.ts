import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as an open sheet, and tells whether it is the top one. */
export function useSheetLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);
  return useOpenSheets(({ ids }) => !ids.includes(id) || ids.at(-1) === id);
}

export function useIsSheetOpen(): boolean {
  return useOpenSheets(({ ids }) => ids.length > 0);
}
