import { ARRANGEMENTS, type PlanChoices } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { UnsavedNote } from '../UnsavedNote';
import { FloorFirstSwitch } from './FloorFirstSwitch';

function ArrangementSheet({
  view,
  onClose,
}: {
  view: ScheduleView;
  onClose: () => void;
}): ReactNode {
  const { t } = useFormat();
  const { arrangement, sharesDays } = view.schedule;
  const set = (choices: Partial<PlanChoices>): void =>
    void stepSchedule(view.plan.id, [{ type: 'plan', ...choices }]);
  return (
    <Sheet
      title={t('site.arrangement.title')}
      onClose={onClose}
      footer={
        <>
          <UnsavedNote view={view} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <ChoiceField
        label={t('site.arrangement.label')}
        options={ARRANGEMENTS}
        labelOf={(option) => t(`site.arrangement.${option}`)}
        value={arrangement}
        onChange={(chosen) => set({ arrangement: chosen })}
      />
      <Text ink="secondary">{t(`site.arrangement.${arrangement}Hint`)}</Text>
      <View>
        {arrangement === 'flexible' ? (
          <SwitchRow
            title={t('site.arrangement.sharesDays')}
            detail={t('site.arrangement.sharesDaysHint')}
            isOn={sharesDays}
            onToggle={() => set({ sharesDays: !sharesDays })}
          />
        ) : null}
        <FloorFirstSwitch view={view} />
      </View>
    </Sheet>
  );
}

export function ArrangementRow({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        title={t('site.arrangement.title')}
        detail={t(`site.arrangement.${view.schedule.arrangement}`)}
        trailing={<Icon name="chevron-forward" ink="secondary" />}
        onPress={() => setOpen(true)}
      />
      {isOpen ? <ArrangementSheet view={view} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
