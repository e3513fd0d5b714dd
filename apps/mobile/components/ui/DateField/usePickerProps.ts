import { LIMITS } from '@chagok/contract';
import { localDateOf, localInstant } from '@/lib/dates/localDate';
import { useToday } from '@/lib/dates/useToday';
import type { DateFieldProps } from './types';

interface PickerProps {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, instant: Date) => void;
}

/** The phone's picker speaks in instants of the device's zone; the app speaks in plain dates. */
export function usePickerProps({ value, suggested, min, onChange }: DateFieldProps): PickerProps {
  const today = useToday();
  return {
    mode: 'date',
    value: localInstant(value ?? suggested ?? today, '12:00'),
    minimumDate: localInstant(min ?? LIMITS.firstDate, '00:00'),
    maximumDate: localInstant(LIMITS.lastDate, '23:59'),
    onValueChange: (_event, instant) => onChange(localDateOf(instant)),
  };
}
