import { type CatalogProcess, typicalWorkDays } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { CheckMark } from '@/components/ui/CheckMark';
import { dotted, Row } from '@/components/ui/Row';
import { useFormat } from '@/lib/i18n/useFormat';
import { waitLength } from '@/lib/schedule/wording';

interface Props {
  entry: CatalogProcess;
  areaM2: number;
  ticked: boolean;
  onTick: (code: string, ticked: boolean) => void;
}

export function PickerRow({ entry, areaM2, ticked, onTick }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const workDays = typicalWorkDays(entry, areaM2);
  const days = t('common.workDays', { count: workDays });
  const area = t('common.area', { area: areaM2 });
  return (
    <Row
      title={format.text(entry.name)}
      detail={dotted(
        workDays > entry.defaultWorkDays ? t('picker.scaled', { days, area }) : days,
        entry.waitDays > 0 && t('picker.wait', { length: waitLength(entry, format) }),
      )}
      leading={<CheckMark checked={ticked} />}
      checked={ticked}
      onPress={() => onTick(entry.code, !ticked)}
    />
  );
}
