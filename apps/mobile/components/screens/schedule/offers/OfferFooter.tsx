import { isSameSituation, type Offer } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { takeOffer } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

interface Props {
  offer: Offer | undefined;
  foundFor: ScheduleView;
  view: ScheduleView;
  onClose: () => void;
}

/** Opens the offer as a draft. While the schedule has changed under it, the button waits. */
export function OfferFooter({ offer, foundFor, view, onClose }: Props): ReactNode {
  const { t } = useFormat();
  const [taking, setTaking] = useState(false);
  if (!offer?.edits.length) return <Button label={t('offers.keep')} onPress={onClose} />;

  const take = async (): Promise<void> => {
    setTaking(true);
    if (!(await takeOffer(view.plan.id, offer, foundFor, onClose))) setTaking(false);
  };
  return (
    <>
      {offer.result.arrangement === foundFor.schedule.arrangement ? null : (
        <Text variant="caption" ink="secondary">
          {t('offers.switches')}
        </Text>
      )}
      <Button
        label={t('offers.take')}
        busy={taking || (foundFor !== view && !isSameSituation(foundFor, view))}
        onPress={() => void take()}
      />
    </>
  );
}
