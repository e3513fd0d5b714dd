import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

export interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  frameRef: RefCallBack;
}

/** Props that bind any of the kit's fields to a form. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): Field<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: frameRef } = field;
  return { value, onChange, frameRef, error: fieldState.error?.message };
}

/** Binds a `DateField`, so that a false date blocks the form rather than saving the one before. */
export function useDateField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): Field<FieldPathValue<Values, Name>> & { onFalseDate: () => void } {
  const field = useField(control, name);
  return { ...field, onFalseDate: () => field.onChange('' as FieldPathValue<Values, Name>) };
}
