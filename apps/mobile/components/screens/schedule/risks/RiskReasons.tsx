import type { Risk } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { riskReason } from '@/lib/schedule/wording';

// One early pin can pull twenty processes into trouble. The first reasons are the pin's own.
const SHOWN_AT_FIRST = 4;

export function RiskReasons({ risks }: { risks: readonly Risk[] }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? risks : risks.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((risk) => (
        <View key={risk.process.id + risk.kind} style={layout.tight}>
          <Text variant="label" ink={risk.settled ? 'neutral' : 'caution'}>
            {t(
              risk.kind === 'short_wait' && risk.other.waitDays === 0
                ? 'risks.kind.unfinished'
                : `risks.kind.${risk.kind}`,
            )}
          </Text>
          <Text>{riskReason(risk, format)}</Text>
        </View>
      ))}
      {shown.length < risks.length ? (
        <Button
          kind="text"
          label={t('risks.more', { count: risks.length - shown.length })}
          onPress={() => setShowAll(true)}
        />
      ) : null}
    </>
  );
}
