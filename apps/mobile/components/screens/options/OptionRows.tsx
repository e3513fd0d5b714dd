import { LIMITS } from '@chagok/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useToday } from '@/lib/dates/useToday';
import { showToast } from '@/lib/feedback/toast';
import { copyPlan } from '@/lib/options/copyPlan';
import { planRoute } from '@/lib/plan/planRoutes';
import type { PlanData } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';
import { useAccount } from '@/lib/store/useAccount';

/** The rows of a plan's menu that make it one of two options. */
export function OptionRows({ data, onClose }: { data: PlanData; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const hasOther = useAccount(({ plans }) => plans.length >= LIMITS.plans);
  const { id: planId, startDate, remindersOn } = data.plan;

  const copy = async (): Promise<void> => {
    onClose();
    const copyId = await copyPlan(planId, today);
    if (!copyId) return;
    showToast(t(startDate < today ? 'options.copiedFromToday' : 'options.copied'));
    router.dismissTo('/');
    router.push(planRoute(copyId, 'schedule'));
  };

  return (
    <>
      {hasOther ? (
        <Row
          title={t('options.compare')}
          leading={<Icon name="git-compare-outline" ink="secondary" />}
          onPress={() => {
            onClose();
            router.push('/compare');
          }}
        />
      ) : (
        <Row
          title={t('options.copy')}
          detail={t('options.copyHint')}
          leading={<Icon name="copy-outline" ink="secondary" />}
          onPress={() => void copy()}
        />
      )}
      {hasOther || !remindersOn ? (
        <SwitchRow
          title={t('options.reminders')}
          detail={t('options.remindersHint')}
          leading={<Icon name="notifications-outline" ink="secondary" />}
          isOn={remindersOn}
          onToggle={() =>
            void commit({
              writes: [{ type: 'updatePlan', planId, body: { remindersOn: !remindersOn } }],
            })
          }
        />
      ) : null}
    </>
  );
}
