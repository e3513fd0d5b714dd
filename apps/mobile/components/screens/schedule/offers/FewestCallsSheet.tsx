import { type ReactNode, useState } from 'react';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { CountedRepair, CountedRepairs } from '@/lib/crews/repairCalls';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import type { Searched } from '@/lib/schedule/useSearch';
import { MoveInVerdict } from './MoveInVerdict';
import { OfferChoice } from './OfferChoice';
import { OfferDetails } from './OfferDetails';
import { OfferFooter } from './OfferFooter';

const WAYS = ['fewestCalls', 'plainPush'] as const;

/** Beside a crew that has to be told anyway, the count is of other crews. */
export function whomOf({ toldAnyway }: CountedRepair): 'crews' | 'others' {
  return toldAnyway.length > 0 ? 'others' : 'crews';
}

/** `Call 1 crew; the finish stays` */
function costOf(repair: CountedRepair, { t }: Format): string {
  const { callCount: count, finishShift } = repair;
  const calls = t(`offers.calls.${whomOf(repair)}.${count > 0 ? 'call' : 'callNone'}`, { count });
  const finish = finishShift === 0 ? 'stays' : finishShift > 0 ? 'later' : 'earlier';
  return t(`offers.calls.${finish}`, {
    calls,
    days: t('common.days', { count: Math.abs(finishShift) }),
  });
}

interface Props {
  found: Searched<CountedRepairs | null>;
  onClose: () => void;
}

export function FewestCallsSheet({ found, onClose }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [chosen, setChosen] = useState<keyof CountedRepairs>('fewestCalls');
  const repairs = found.result;
  const toldAnyway = repairs?.[chosen].toldAnyway.map(format.processName).join(', ');
  const title = t('offers.calls.title');

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<OfferFooter offer={repairs?.[chosen]} foundFor={found.view} onClose={onClose} />}
    >
      {repairs ? (
        <>
          {toldAnyway ? (
            <Text ink="secondary">{t('offers.calls.toldAnyway', { names: toldAnyway })}</Text>
          ) : null}
          <View role="radiogroup" aria-label={title} style={layout.stack}>
            {WAYS.map((way) => (
              <OfferChoice
                key={way}
                title={t(`offers.calls.${way}`)}
                selected={way === chosen}
                onPress={() => setChosen(way)}
              >
                <Text variant="detail">{costOf(repairs[way], format)}</Text>
                <MoveInVerdict
                  readyOn={repairs[way].readyOn}
                  moveInDate={found.view.schedule.moveInDate}
                />
              </OfferChoice>
            ))}
          </View>
          <OfferDetails title={t('offers.calls.whom')} offer={repairs[chosen]} />
        </>
      ) : (
        <Text ink="secondary">{t('offers.calls.none')}</Text>
      )}
    </Sheet>
  );
}
