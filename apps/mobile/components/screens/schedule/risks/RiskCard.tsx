import type { RiskGroup } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { tones } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { RiskReasons } from './RiskReasons';

interface Props {
  group: RiskGroup;
  onFix: (processId: string) => void;
  onRestore: (processId: string) => void;
}

/** One cause, with its reasons beneath. */
export function RiskCard({ group: { cause, risks, settled }, onFix, onRestore }: Props): ReactNode {
  const { t, date, processName } = useFormat();
  const { process } = cause;
  const name = processName(process);
  const started = process.status !== 'todo';
  // Work that has begun cannot move, so the fix is on the first process that it pulls along.
  const movable = risks.find((risk) => risk.process.status === 'todo')?.process;
  const toFix = started ? (movable ?? process) : process;
  const dateTitle = started ? 'started' : process.pinnedStart ? 'pin' : 'date';
  const title = cause.type === 'pin' ? dateTitle : cause.type;

  return (
    <View style={[layout.card, settled ? riskCardStyles.settled : riskCardStyles.fresh]}>
      <Text role="heading" aria-level={3} variant="rowTitle">
        {t(`risks.cause.${title}`, { name, date: date(process.start) })}
      </Text>
      <RiskReasons risks={risks} />
      {cause.type === 'order' ? (
        <Button
          kind="outlined"
          label={t('risks.restoreOrder')}
          onPress={() => onRestore(process.id)}
        />
      ) : (
        <Button kind="outlined" label={t('risks.fix')} onPress={() => onFix(toFix.id)} />
      )}
    </View>
  );
}

export const riskCardStyles = StyleSheet.create({
  fresh: { backgroundColor: tones.caution.fill, borderColor: tones.caution.border },
  settled: { backgroundColor: tones.neutral.fill, borderColor: tones.neutral.border },
});
