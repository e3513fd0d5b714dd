import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePlanData } from '@/lib/plan/usePlanData';
import { PlanMenu } from './PlanMenu';

interface Props {
  /** Fills the screen and scrolls by itself. */
  children: ReactNode;
  footer?: ReactNode;
  /** Icon buttons before the menu's. */
  actions?: ReactNode;
}

/** A screen above the dock, under the plan's name and menu. */
export function PlanScreen({ children, footer, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const data = usePlanData();
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <Screen
      docked
      scroll={false}
      title={data.plan.name}
      back="/"
      footer={footer}
      actions={
        <>
          {actions}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('plans.menu.open', { name: data.plan.name })}
            onPress={() => setMenuOpen(true)}
          />
        </>
      }
    >
      {children}
      {menuOpen ? (
        <PlanMenu
          data={data}
          onClose={() => setMenuOpen(false)}
          onDeleting={() => router.dismissTo('/')}
        />
      ) : null}
    </Screen>
  );
}
