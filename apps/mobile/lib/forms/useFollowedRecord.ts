import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

interface Options<Fields, Values> {
  /** The record that the form opened with. */
  opened: Fields;
  /** The same record as it is stored now, if it is. */
  latest: Fields | undefined;
  /** The record as the form's fields hold it, under the same names. */
  toValues: (record: Fields) => Values;
}

interface Following<Fields> {
  seen: Fields;
  /** The stored record that was last looked at, and the fields that it changed. */
  latest?: Fields;
  updates: [string, unknown][];
}

/**
 * Makes the fields that the user has not changed follow another device's edits. Gives the record as
 * the user last saw it: what a patch is worked out from, and a write's `seen`.
 */
export function useFollowedRecord<
  Fields extends FieldValues | undefined,
  Values extends FieldValues,
>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'resetField'>,
  { opened, latest, toValues }: Options<Fields, Values>,
): Fields {
  const [state, setState] = useState<Following<Fields>>({ seen: opened, updates: [] });
  if (latest && !isEqual(latest, state.latest)) {
    const [typed, before, after] = [form.getValues(), toValues(state.seen), toValues(latest)];
    const updates = Object.entries(after).filter(
      ([name, value]) => isEqual(typed[name], before[name]) && !isEqual(value, before[name]),
    );
    const followed = Object.fromEntries(updates.map(([name]) => [name, latest[name]]));
    setState({ latest, updates, seen: state.seen && { ...state.seen, ...followed } });
  }
  const { resetField } = form;
  useEffect(() => {
    for (const [name, defaultValue] of state.updates)
      resetField(name as FieldPath<Values>, { defaultValue: defaultValue as never });
  }, [state.updates, resetField]);
  return state.seen;
}
