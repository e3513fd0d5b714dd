import { useEffect, useEffectEvent } from 'react';
import type { FormWrite } from './write';

/** Gives what Save would write now, checked or not. A field that stores itself does so instead. */
type ReadForm = () => FormWrite[] | undefined;

const forms = new Set<ReadForm>();

/**
 * Called just before another device's changes are taken in. If they delete the form's record or its
 * plan, what was typed is kept and shown.
 */
export function useOpenForm(read: ReadForm): void {
  const readLatest = useEffectEvent(read);
  useEffect(() => {
    const form: ReadForm = () => readLatest();
    forms.add(form);
    return () => void forms.delete(form);
  }, []);
}

export function readOpenForms(): FormWrite[] {
  return [...forms].flatMap((read) => read() ?? []);
}
