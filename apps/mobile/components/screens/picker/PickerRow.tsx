import type { ProcessStatus } from '@chagok/contract';
import { type CatalogProcess, type IsoDate, typicalWorkDays } from '@chagok/scheduler';
import { memo, type ReactNode } from 'react';
import { CheckMark } from '@/components/ui/CheckMark';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { waitLength } from '@/lib/schedule/wording';

interface Props {
  entry: CatalogProcess;
  areaM2: number;
  /** These three are as the plan would have them, and undefined while it is not ticked. */
  workDays: number | undefined;
  status: ProcessStatus | undefined;
  pinnedStart: IsoDate | null | undefined;
  onTick: (code: string, ticked: boolean) => void;
}

export const PickerRow = memo(function PickerRow(props: Props): ReactNode {
  const { entry, areaM2, status, pinnedStart, onTick } = props;
  const format = useFormat();
  const { t } = format;
  const ticked = status !== undefined;
  const typical = typicalWorkDays(entry, areaM2);
  const workDays = props.workDays ?? typical;
  const days = t('common.workDays', { count: workDays });
  const isScaled = workDays === typical && typical > entry.defaultWorkDays;
  // An English name is an everyday one already.
  const everyday = format.language === 'ko' && !entry.name.ko.includes(entry.shortName.ko);

  return (
    <Row
      title={format.text(entry.name) + (everyday ? ` (${entry.shortName.ko})` : '')}
      detail={dotted(
        isScaled ? t('picker.scaled', { days, area: t('common.area', { area: areaM2 }) }) : days,
        entry.waitDays > 0 && t('picker.wait', { length: waitLength(entry, format) }),
      )}
      leading={<CheckMark checked={ticked} />}
      trailing={
        status && status !== 'todo' ? (
          <Pill tone={status === 'done' ? 'good' : 'note'} label={t(`common.status.${status}`)} />
        ) : pinnedStart ? (
          <Pill icon="pin" label={t('picker.pinned', { date: format.date(pinnedStart) })} />
        ) : null
      }
      checked={ticked}
      onPress={() => onTick(entry.code, !ticked)}
    />
  );
});
