import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { DateButton } from './DateButton';
import type { DateFieldProps } from './types';
import { usePickerProps } from './usePickerProps';

export function DateField(props: DateFieldProps): ReactNode {
  const picker = usePickerProps(props);
  return <DateButton {...props} onPress={() => DateTimePickerAndroid.open(picker)} />;
}
