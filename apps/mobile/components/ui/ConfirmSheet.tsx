import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something is lost. */
export function ConfirmSheet(props: Props): ReactNode {
  const { title, message, confirmLabel, onConfirm, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
          <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
