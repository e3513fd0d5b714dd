import { create } from 'zustand';

interface Toast {
  key: number;
  text: string;
  outcome: 'done' | 'failed';
}

export const useToast = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

let nextKey = 0;

export function showToast(text: string, outcome: Toast['outcome'] = 'done'): void {
  useToast.setState({ toast: { key: nextKey++, text, outcome } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
