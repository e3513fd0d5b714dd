import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePlanData, usePlanPart } from '@/lib/plan/usePlanData';
import { PlanMenu } from './PlanMenu';

interface Props {
  /** Fills the screen and scrolls by itself. */
  children: ReactNode;
  footer?: ReactNode;
  /** Icon buttons before the menu's. */
  actions?: ReactNode;
}

function Menu({ onClose }: { onClose: () => void }): ReactNode {
  const data = usePlanData();
  return <PlanMenu data={data} onClose={onClose} onDeleting={() => router.dismissTo('/')} />;
}

/** A screen above the dock, under the plan's name and menu. */
export function PlanScreen({ children, footer, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const name = usePlanPart(({ plan }) => plan.name);
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <Screen
      docked
      scroll={false}
      title={name}
      back="/"
      footer={footer}
      actions={
        <>
          {actions}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('plans.menu.open', { name })}
            onPress={() => setMenuOpen(true)}
          />
        </>
      }
    >
      {children}
      {menuOpen ? <Menu onClose={() => setMenuOpen(false)} /> : null}
    </Screen>
  );
}
