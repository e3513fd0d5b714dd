import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { signOut } from '@/lib/session/signOut';
import { useActiveLinks } from '@/lib/shares/useActiveLinks';
import { useClosingLinks } from '@/lib/shares/useClosingLinks';
import { useAccount } from '@/lib/store/useAccount';
import { useUnsentCount } from '@/lib/sync/useDeviceState';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const name = useAccount(({ user }) => user.nickname);
  const unsent = useUnsentCount();
  const openLinks = useActiveLinks(useClosingLinks()).length;
  const [question, setQuestion] = useState<'signOut' | 'delete' | null>(null);

  return (
    <Section title={t('settings.account.title')}>
      {name ? <Text>{t('settings.account.signedInAs', { name })}</Text> : null}
      <Button
        kind="outlined"
        label={t('settings.account.signOut')}
        onPress={() => (unsent > 0 ? setQuestion('signOut') : signOut())}
      />
      <Button
        kind="danger"
        label={t('settings.deletion.open')}
        onPress={() => setQuestion('delete')}
      />
      {question === 'signOut' ? (
        <ConfirmSheet
          title={t('settings.account.unsentTitle')}
          message={[
            t('settings.account.unsent', { count: unsent }),
            ...(openLinks > 0 ? [t('settings.account.linksOpen', { count: openLinks })] : []),
          ].join('\n\n')}
          confirmLabel={t('settings.account.signOut')}
          onConfirm={signOut}
          onClose={() => setQuestion(null)}
        />
      ) : null}
      {question === 'delete' ? <DeleteAccountSheet onClose={() => setQuestion(null)} /> : null}
    </Section>
  );
}
