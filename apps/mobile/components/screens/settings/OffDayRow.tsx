import type { OffDay } from '@chagok/contract';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/lib/i18n/useFormat';
import { commit } from '@/lib/store/commit';

export function OffDayRow({ offDay }: { offDay: OffDay }): ReactNode {
  const { t, dateWithYear } = useFormat();
  const date = dateWithYear(offDay.date);
  return (
    <Row
      title={date}
      detail={offDay.label}
      trailing={
        <IconButton
          icon="trash-outline"
          ink="secondary"
          label={t('settings.offDays.remove', { date })}
          onPress={() => commit({ writes: [{ type: 'deleteOffDay', id: offDay.id }] })}
        />
      }
    />
  );
}
