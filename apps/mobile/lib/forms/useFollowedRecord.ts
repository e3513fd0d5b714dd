import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

interface Options<Fields, Values> {
  /** The record that the form opened with. */
  opened: Fields;
  /** The same record as it is stored now, if it is. */
  latest: Fields | undefined;
  /** The record as the form's fields hold it, under the same names. */
  toValues: (record: Fields) => Values;
}

/**
 * Makes the fields that the user has not changed follow another device's edits. Gives the record as
 * the user last saw it: what a patch is worked out from, and a write's `seen`.
 */
export function useFollowedRecord<Fields extends FieldValues | undefined, Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'resetField'>,
  { opened, latest, toValues }: Options<Fields, Values>,
): Fields {
  const [seen, setSeen] = useState(opened);
  const follow = useEffectEvent((record: NonNullable<Fields>) => {
    const [typed, before, after] = [form.getValues(), toValues(seen), toValues(record)];
    const names = (Object.keys(after) as FieldPath<Values>[]).filter(
      (name) => isEqual(typed[name], before[name]) && !isEqual(after[name], before[name]),
    );
    for (const name of names) {
      form.resetField(name, { defaultValue: after[name] });
      setSeen((old) => ({ ...old, [name]: record[name] }));
    }
  });
  useEffect(() => {
    if (latest) follow(latest);
  }, [latest]);
  return seen;
}
