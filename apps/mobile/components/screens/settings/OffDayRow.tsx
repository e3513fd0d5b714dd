import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { showUndoToast } from '@/lib/feedback/toast';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import type { DayOff } from '@/lib/schedule/offDaysByDate';
import { commit } from '@/lib/store/commit';

export function OffDayRow({ date, records }: DayOff): ReactNode {
  const { t, dateWithYear } = useFormat();
  const day = dateWithYear(date);

  // A deleted id stays deleted, so the day comes back under a new one.
  const putBack = (): Promise<boolean> =>
    commit({
      writes: records.map(({ label }) => ({
        type: 'createOffDay',
        body: { id: randomUUID(), date, label },
      })),
    });
  const remove = async (): Promise<void> => {
    if (await commit({ writes: records.map(({ id }) => ({ type: 'deleteOffDay', id })) })) {
      showUndoToast(t('settings.offDays.removed', { date: day }), putBack);
    }
  };

  return (
    <Row
      title={day}
      detail={dotted(...new Set(records.map(({ label }) => label)))}
      trailing={
        <IconButton
          icon="trash-outline"
          ink="secondary"
          label={t('settings.offDays.remove', { date: day })}
          onPress={remove}
        />
      }
    />
  );
}
