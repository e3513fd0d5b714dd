import type { Repair, Repairs } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import type { Searched } from '@/lib/schedule/useSearch';
import { MoveInVerdict } from './MoveInVerdict';
import { OfferChoice } from './OfferChoice';
import { OfferDetails } from './OfferDetails';
import { OfferFooter } from './OfferFooter';

const WAYS = ['fewestCalls', 'plainPush'] as const;

/** `Call 1 crew; the finish stays` */
function costOf({ moves, finishShift }: Repair, { t }: Format): string {
  const calls =
    moves.length > 0 ? t('offers.calls.call', { count: moves.length }) : t('offers.calls.callNone');
  const finish = finishShift === 0 ? 'stays' : finishShift > 0 ? 'later' : 'earlier';
  return t(`offers.calls.${finish}`, {
    calls,
    days: t('common.days', { count: Math.abs(finishShift) }),
  });
}

interface Props {
  view: ScheduleView;
  found: Searched<Repairs | null>;
  onClose: () => void;
}

export function FewestCallsSheet({ view, found, onClose }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [chosen, setChosen] = useState<keyof Repairs>('fewestCalls');
  const repairs = found.result;
  const title = t('offers.calls.title');

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <OfferFooter
          offer={repairs?.[chosen]}
          foundFor={found.view}
          view={view}
          onClose={onClose}
        />
      }
    >
      {repairs ? (
        <>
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
                  moveInDate={view.schedule.moveInDate}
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
