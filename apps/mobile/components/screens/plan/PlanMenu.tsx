import { router, useSegments } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { planRoute } from '@/lib/plan/planRoutes';
import type { PlanData } from '@/lib/store/accountData';
import { OptionRows } from '../options/OptionRows';
import { DeletePlanSheet } from './DeletePlanSheet';

const PAGES = [
  { page: 'edit', icon: 'create-outline' },
  { page: 'pick', icon: 'list-outline' },
  { page: 'estimates', icon: 'calculator-outline' },
] as const;

interface Props {
  data: PlanData;
  onClose: () => void;
  onDeleting?: () => void;
}

export function PlanMenu({ data, onClose, onDeleting }: Props): ReactNode {
  const { t } = useTranslation();
  // An edit that begins away from the schedule returns there, and not to the picker.
  const isAside = useSegments().some((name) => name === 'budget' || name === 'defects');
  const [confirming, setConfirming] = useState(false);
  return (
    <Sheet title={data.plan.name} onClose={onClose}>
      <View>
        {PAGES.map(({ page, icon }) => (
          <Row
            key={page}
            title={t(`plans.menu.${page}`)}
            leading={<Icon name={icon} ink="secondary" />}
            onPress={() => {
              onClose();
              router.push(
                planRoute(data.plan.id, page === 'edit' && isAside ? 'edit?then=back' : page),
              );
            }}
          />
        ))}
        <OptionRows data={data} onClose={onClose} />
        <Row
          title={t('plans.menu.delete')}
          leading={<Icon name="trash-outline" ink="bad" />}
          onPress={() => setConfirming(true)}
        />
      </View>
      {confirming ? (
        <DeletePlanSheet data={data} onClose={onClose} onDeleting={onDeleting} />
      ) : null}
    </Sheet>
  );
}
