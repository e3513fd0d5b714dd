import { create } from 'zustand';

type Outcome = 'done' | 'failed';

export interface Toast {
  key: number;
  text: string;
  outcome: Outcome;
  onUndo?: () => unknown;
}

const SHOWN_MS = { done: 2500, failed: 8000, undoable: 8000 };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextKey = 0;

/** Without a key, whichever toast is shown. */
export function dismissToast(key?: number): void {
  if (key === undefined || useToast.getState().toast?.key === key)
    useToast.setState({ toast: null });
}

function show(toast: Omit<Toast, 'key'>, ms: number): number {
  const key = nextKey++;
  useToast.setState({ toast: { ...toast, key } });
  setTimeout(() => dismissToast(key), ms);
  return key;
}

export function showToast(text: string, outcome: Outcome = 'done'): void {
  show({ text, outcome }, SHOWN_MS[outcome]);
}

/** Says what was done, with a way back. Dismiss it by the key once `onUndo` would no longer work. */
export function showUndoToast(text: string, onUndo: () => unknown): number {
  return show({ text, outcome: 'done', onUndo }, SHOWN_MS.undoable);
}
