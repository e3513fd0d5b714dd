import { daysBetween, type IsoDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';

interface Props {
  readyOn: IsoDate;
  moveInDate: IsoDate | null;
}

export function MoveInVerdict({ readyOn, moveInDate }: Props): ReactNode {
  const { t } = useTranslation();
  if (!moveInDate) return null;
  const daysLate = daysBetween(moveInDate, readyOn);
  return (
    <Text variant="label" ink={daysLate > 0 ? 'bad' : 'good'}>
      {daysLate > 0 ? t('offers.missesMoveIn', { count: daysLate }) : t('offers.makesMoveIn')}
    </Text>
  );
}
