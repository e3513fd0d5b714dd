import type { PinMove } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { CheckMark } from '@/components/ui/CheckMark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';

interface Props {
  moves: PinMove[];
  isMoving: boolean;
  onChange: (isMoving: boolean) => void;
}

/** Names the pins that a later start leaves too early, and offers to move them along. */
export function PassedPins({ moves, isMoving, onChange }: Props): ReactNode {
  const { t, date, processName } = useFormat();
  if (moves.length === 0) return null;
  return (
    <Banner tone="caution" icon="pin" text={t('planForm.pins.passed', { count: moves.length })}>
      {moves.map(({ process, from, to }) => (
        <Text key={process.id}>
          {t(isMoving ? 'planForm.pins.moves' : 'planForm.pins.stays', {
            name: processName(process),
            from: date(from),
            to: date(to),
          })}
        </Text>
      ))}
      <Row
        title={t('planForm.pins.move')}
        leading={<CheckMark checked={isMoving} />}
        checked={isMoving}
        onPress={() => onChange(!isMoving)}
      />
    </Banner>
  );
}
