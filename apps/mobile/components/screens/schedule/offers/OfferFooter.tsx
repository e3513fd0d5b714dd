import { isSameSituation, type Offer } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { closingSheet } from '@/lib/feedback/closingSheet';
import { useLagging } from '@/lib/feedback/useLagging';
import { useOneAtATime } from '@/lib/feedback/useOneAtATime';
import { useFormat } from '@/lib/i18n/useFormat';
import { takeOffer } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { useScheduleView } from '@/lib/schedule/useScheduleView';

interface Props {
  offer: Offer | undefined;
  foundFor: ScheduleView;
  onClose: () => void;
}

function TakeButton({ offer, foundFor, onClose }: Props & { offer: Offer }): ReactNode {
  const { t } = useFormat();
  // The offer's own edit must not redraw a sheet that is closing.
  const view = useLagging(useScheduleView());
  const { run, isBusy } = useOneAtATime(() =>
    closingSheet((onShown) => takeOffer(foundFor.plan.id, offer, foundFor, onShown), onClose),
  );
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
