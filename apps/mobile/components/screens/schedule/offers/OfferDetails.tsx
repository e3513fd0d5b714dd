import type { ScheduledProcess } from '@chagok/contract';
import type { Offer } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';

interface Props {
  title: string;
  offer: Offer;
  saturdayCrews?: readonly ScheduledProcess[];
}

/** Who moves where, with every pin that changes and every Saturday that it asks for. */
export function OfferDetails({ title, offer, saturdayCrews = [] }: Props): ReactNode {
  const { t, date, range, processName } = useFormat();
  const { moves, noisySaturdays } = offer;
  return (
    <>
      {noisySaturdays.length > 0 ? (
        <Banner
          tone="caution"
          text={t('offers.noisySaturday', { names: noisySaturdays.map(processName).join(', ') })}
        />
      ) : null}
      {moves.length > 0 ? (
        <Section title={title}>
          <View role="list" aria-label={title}>
            {moves.map(({ before, after }) => (
              <View key={after.id} role="listitem">
                <Row
                  title={processName(after)}
                  detail={
                    before.start === after.start
                      ? range(after.start, after.end)
                      : `${date(before.start)} → ${date(after.start)}`
                  }
                  trailing={
                    saturdayCrews.some(({ id }) => id === after.id) ? (
                      <Pill label={t('offers.sooner.saturday')} />
                    ) : after.pinnedStart ? (
                      <Pill tone="caution" icon="pin-outline" label={t('offers.pinChanges')} />
                    ) : null
                  }
                />
              </View>
            ))}
          </View>
        </Section>
      ) : null}
    </>
  );
}
