import { isSameSituation, type Offer } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOneAtATime } from '@/lib/feedback/useOneAtATime';
import { useFormat } from '@/lib/i18n/useFormat';
import { takeOffer } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

interface Props {
  offer: Offer | undefined;
  foundFor: ScheduleView;
  view: ScheduleView;
  onClose: () => void;
}

function TakeButton({ offer, foundFor, view, onClose }: Props & { offer: Offer }): ReactNode {
  const { t } = useFormat();
  const { run, isBusy } = useOneAtATime(() => takeOffer(view.plan.id, offer, foundFor, onClose));
  const isStale = foundFor !== view && !isSameSituation(foundFor, view);
  return <Button label={t('offers.take')} busy={isBusy || isStale} onPress={run} />;
}

/** Opens the offer as a draft. While the schedule has changed under it, the button waits. */
export function OfferFooter(props: Props): ReactNode {
  const { offer, foundFor, onClose } = props;
  const { t } = useFormat();
  if (!offer?.edits.length) return <Button label={t('offers.keep')} onPress={onClose} />;
  return (
    <>
      {offer.result.arrangement === foundFor.schedule.arrangement ? null : (
        <Text variant="caption" ink="secondary">
          {t('offers.switches')}
        </Text>
      )}
      <TakeButton {...props} offer={offer} />
    </>
  );
}
