import { type IsoDate, leadingOffer, readyDay, type SoonerOffer, toDay } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { crewsOf } from '@/lib/crews/crewsOf';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import type { Searched } from '@/lib/schedule/useSearch';
import { InTheWayBanner } from './InTheWayBanner';
import { MoveInVerdict } from './MoveInVerdict';
import { OfferChoice } from './OfferChoice';
import { OfferDetails } from './OfferDetails';
import { OfferFooter } from './OfferFooter';

/** The move-in date, if the home would not be ready by then. */
export function missedMoveIn({
  schedule: { moveInDate, processes },
}: ScheduleView): IsoDate | null {
  return moveInDate && readyDay(processes) > toDay(moveInDate) ? moveInDate : null;
}

function crewsMoved({ moves }: SoonerOffer): number {
  return crewsOf(moves.map(({ after }) => after)).length;
}

function Outcome({
  offer,
  moveInDate,
}: {
  offer: SoonerOffer;
  moveInDate: IsoDate | null;
}): ReactNode {
  const { t, date } = useFormat();
  const { kind, daysSaved, readyOn, result } = offer;
  return (
    <>
      <Text variant="label" ink="good">
        {t('offers.sooner.saved', { count: daysSaved })}
      </Text>
      <MoveInVerdict readyOn={readyOn} moveInDate={moveInDate} />
      <Text variant="detail">
        {dotted(
          t('offers.sooner.readyOn', { date: date(readyOn) }),
          t('offers.sooner.crewsMove', { count: crewsMoved(offer) }),
        )}
      </Text>
      <Text variant="caption" ink="secondary">
        {t(
          kind !== 'shareDays' && result.sharesDays
            ? `offers.sooner.${kind}SharedHint`
            : `offers.sooner.${kind}Hint`,
        )}
      </Text>
    </>
  );
}

interface Props {
  found: Searched<SoonerOffer[]>;
  onClose: () => void;
}

export function FinishSoonerSheet({ found, onClose }: Props): ReactNode {
  const { t } = useFormat();
  const [chosenKind, setChosenKind] = useState<SoonerOffer['kind']>();
  const moveInDate = missedMoveIn(found.view);
  const leader = leadingOffer(found.result, moveInDate);
  const offers = leader ? [leader, ...found.result.filter((it) => it !== leader)] : [];
  const chosen = offers.find(({ kind }) => kind === chosenKind) ?? leader;
  const title = t('offers.sooner.title');

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<OfferFooter offer={chosen} foundFor={found.view} onClose={onClose} />}
    >
      {moveInDate && !(leader && leader.readyOn <= moveInDate) ? (
        <InTheWayBanner view={found.view} moveInDate={moveInDate} />
      ) : null}
      {chosen ? (
        <>
          <View role="radiogroup" aria-label={title} style={layout.stack}>
            {offers.map((offer) => (
              <OfferChoice
                key={offer.kind}
                title={t(`offers.sooner.${offer.kind}`)}
                selected={offer === chosen}
                onPress={() => setChosenKind(offer.kind)}
              >
                <Outcome offer={offer} moveInDate={moveInDate} />
              </OfferChoice>
            ))}
          </View>
          <Text variant="caption" ink="secondary">
            {t('offers.sooner.limits')}
          </Text>
          <OfferDetails
            title={t('offers.sooner.crewsMove', { count: crewsMoved(chosen) })}
            offer={chosen}
            saturdayCrews={chosen.saturdayCrews}
          />
        </>
      ) : moveInDate ? null : (
        <Text ink="secondary">{t('offers.sooner.none')}</Text>
      )}
    </Sheet>
  );
}
