import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckMark } from '@/components/ui/CheckMark';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';

interface Props {
  title: string;
  detail?: string;
  isDone: boolean;
  isLate?: boolean;
  onPress: () => void;
}

export function TodoRow({ title, detail, isDone, isLate, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={title}
      detail={detail}
      checked={isDone}
      rapid={false}
      leading={<CheckMark checked={isDone} />}
      trailing={isLate && !isDone ? <Pill tone="bad" label={t('todo.urgency.late')} /> : null}
      onPress={onPress}
    />
  );
}
