import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '@/lib/feedback/useOneAtATime';
import { useBrowserBack } from '@/lib/forms/useBrowserBack';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { layout } from './layout';
import { Sheet } from './Sheet';
import { View } from './View';

interface Props {
  title: string;
  children: ReactNode;
  /** Closing then asks first. */
  dirty: boolean;
  /** Holds Save back while something else is under way. */
  busy?: boolean;
  onSave: () => Promise<unknown>;
  saveLabel?: string;
  /** Closes without saving. */
  onClose: () => void;
  /** Gives a Delete button, which asks this question. */
  deletion?: { title: string; message: string; onConfirm: () => void };
}

/** A sheet that adds or edits one record. */
export function FormSheet(props: Props): ReactNode {
  const { title, children, dirty, onSave, saveLabel, onClose, deletion } = props;
  const { t } = useTranslation();
  const saving = useOneAtATime(onSave);
  const busy = props.busy || saving.isBusy;
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);
  useBrowserBack(dirty, () => setQuestion('discard'));

  return (
    <Sheet
      title={title}
      busy={busy}
      onClose={() => (dirty ? setQuestion('discard') : onClose())}
      footer={
        <View style={layout.row}>
          {deletion ? (
            <Button
              kind="danger"
              label={t('common.delete')}
              disabled={busy}
              onPress={() => setQuestion('delete')}
            />
          ) : null}
          <Button
            label={saveLabel ?? t('common.save')}
            busy={busy}
            onPress={saving.run}
            style={layout.fill}
          />
        </View>
      }
    >
      {children}
      {question === 'discard' ? (
        <ConfirmSheet
          title={t('common.unsaved.title')}
          message={t('common.unsaved.message')}
          confirmLabel={t('common.discard')}
          onConfirm={onClose}
          onClose={() => setQuestion(null)}
        />
      ) : null}
      {question === 'delete' && deletion ? (
        <ConfirmSheet
          {...deletion}
          confirmLabel={t('common.delete')}
          onClose={() => setQuestion(null)}
        />
      ) : null}
    </Sheet>
  );
}
