import { arePaired } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ProcessProps } from '../processProps';
import { SharingControls } from './SharingControls';
import { WorkingDays } from './WorkingDays';

/** Says how this crew differs from the usual, and keeps the controls a tap deeper. */
export function CrewDaysRow(props: ProcessProps): ReactNode {
  const { t, date, range, processName } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const { process, view } = props;
  const { freeFrom, awayDates } = process;
  const close = (): void => setOpen(false);
  const facts = dotted(
    process.worksSaturdays && t('site.crew.saturdays'),
    process.worksDaysOff && process.pinnedStart && t('site.crew.daysOff'),
    freeFrom && t('site.crew.freeFromFact', { date: date(freeFrom) }),
    awayDates.length > 0 && t('site.crew.awayFact', { dates: awayDates.map(date).join(', ') }),
    process.shortVisit && t('site.sharing.short'),
    process.worksAlone && t('site.sharing.alone'),
    process.visitTime,
    ...view.schedule.processes
      .filter((other) => arePaired(process, other))
      .map((other) => t('site.sharing.pairedWith', { name: processName(other) })),
  );
  return (
    <>
      <Row
        title={t('site.crew.title')}
        detail={facts || t('site.crew.usual')}
        trailing={<Icon name="chevron-forward" ink="secondary" />}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <Sheet
          title={t('site.crew.title')}
          onClose={close}
          footer={
            <>
              <Text role="status" variant="rowTitle">
                {dotted(processName(process), range(process.start, process.end))}
              </Text>
              <Button label={t('common.done')} onPress={close} />
            </>
          }
        >
          <WorkingDays {...props} />
          <SharingControls {...props} />
        </Sheet>
      ) : null}
    </>
  );
}
