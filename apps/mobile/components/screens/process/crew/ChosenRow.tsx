import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

/** Something that the user added, with the way to take it back. */
export function ChosenRow({ what, onRemove }: { what: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('site.crew.takeBack', { what });
  return (
    <Row title={what} trailing={<IconButton icon="close" label={label} onPress={onRemove} />} />
  );
}
