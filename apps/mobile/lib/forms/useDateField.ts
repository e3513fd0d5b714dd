import type { Control, FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { type Field, useField } from './useField';

/** Binds a `DateField`, so that a false date blocks the form rather than saving the one before. */
export function useDateField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): Field<FieldPathValue<Values, Name>> & { onFalseDate: () => void } {
  const field = useField(control, name);
  return { ...field, onFalseDate: () => field.onChange('' as FieldPathValue<Values, Name>) };
}
