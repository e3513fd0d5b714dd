import type { IsoDate } from '@chagok/scheduler';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/theme';
import { localDateOf } from '@/lib/dates/localDate';
import { useFormat } from '@/lib/i18n/useFormat';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { DateButton } from './DateButton';
import type { DateFieldProps } from './types';
import { usePickerProps } from './usePickerProps';

/** iOS reports a date on each turn of the month and none for the preselected day, so it confirms. */
function PickerSheet(props: DateFieldProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [chosen, setChosen] = useState<IsoDate | null>(props.value);
  const picker = usePickerProps({ ...props, value: chosen, onChange: setChosen });
  const confirm = (): void => {
    props.onClose();
    props.onChange(localDateOf(picker.value));
  };
  return (
    <Sheet
      title={props.label}
      onClose={props.onClose}
      footer={<Button label={t('common.useDate')} onPress={confirm} />}
    >
      <DateTimePicker
        {...picker}
        display="inline"
        locale={language}
        themeVariant="light"
        accentColor={colors.link}
      />
    </Sheet>
  );
}

export function DateField(props: DateFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <DateButton {...props} onPress={() => setOpen(true)} />
      {open ? <PickerSheet {...props} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
