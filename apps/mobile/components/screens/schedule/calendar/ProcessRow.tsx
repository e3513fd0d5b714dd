import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/lib/i18n/useFormat';
import { ProcessBadge } from '../ProcessBadge';
import type { Numbered } from './agenda';

interface Props extends Numbered {
  detail: string;
  onOpen: (processId: string) => void;
}

/** A process under its dot, which leads to its details. */
export function ProcessRow({ process, number, detail, onOpen }: Props): ReactNode {
  const format = useFormat();
  return (
    <Row
      title={format.processName(process)}
      detail={detail}
      leading={<ProcessBadge process={process} number={number} />}
      trailing={<Icon name="chevron-forward" size={16} ink="secondary" />}
      onPress={() => onOpen(process.id)}
    />
  );
}
