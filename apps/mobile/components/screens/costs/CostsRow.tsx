import { type ReactNode, useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { View } from '@/components/ui/View';
import { costFacts, useJobAccounts } from '@/lib/costs/useJobAccounts';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { CostsSheet } from './CostsSheet';
import { OverpaidNotice } from './OverpaidNotice';

/** On a process's screen, all that its one price field leaves a tap deeper. */
export function CostsRow({ planId, processId }: { planId: string; processId: string }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [isOpen, setOpen] = useState(false);
  const account = useJobAccounts().find((it) => it.processId === processId);
  if (!account) return null;
  return (
    <View style={layout.stack}>
      <Row
        title={t('costs.title')}
        detail={dotted(...costFacts(account, format)) || t('costs.none')}
        trailing={<Icon name="chevron-forward" ink="secondary" />}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <CostsSheet planId={planId} processId={processId} onClose={() => setOpen(false)} />
      ) : (
        <OverpaidNotice planId={planId} account={account} />
      )}
    </View>
  );
}
