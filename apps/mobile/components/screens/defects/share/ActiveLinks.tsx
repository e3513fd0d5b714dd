import type { ShareLink } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';
import { usePlanData } from '@/lib/plan/usePlanData';
import { useActiveLinks } from '@/lib/shares/useActiveLinks';
import { useClosingLinks } from '@/lib/shares/useClosingLinks';
import { commit } from '@/lib/store/commit';
import { useIsOnline } from '@/lib/sync/syncStatus';
import { LinkRow } from './LinkRow';

export function ActiveLinks({ onOpen }: { onOpen: (link: ShareLink) => void }): ReactNode {
  const { t } = useTranslation();
  const { plan, defects, shares } = usePlanData();
  const closing = useClosingLinks().filter(({ planId }) => planId === plan.id);
  const links = useActiveLinks([...new Set([...shares, ...closing])]);
  const isOnline = useIsOnline();
  const [revoking, setRevoking] = useState<ShareLink | null>(null);
  if (links.length === 0) return null;

  const defectById = new Map(defects.map((defect) => [defect.id, defect]));
  const revoke = async ({ planId, token }: ShareLink): Promise<void> => {
    if (await commit({ writes: [{ type: 'revokeShare', planId, token }] })) setRevoking(null);
  };

  return (
    <Section title={t('defects.share.active')}>
      <View>
        {links.map((link) => (
          <LinkRow
            key={link.token}
            link={link}
            defects={link.defectIds.flatMap((id) => defectById.get(id) ?? [])}
            isClosing={closing.includes(link)}
            onOpen={onOpen}
            onRevoke={setRevoking}
          />
        ))}
      </View>
      {revoking ? (
        <ConfirmSheet
          title={t('defects.share.revokeTitle')}
          message={t(isOnline ? 'defects.share.revokeMessage' : 'defects.share.revokeOffline')}
          confirmLabel={t('defects.share.revoke')}
          onConfirm={() => revoke(revoking)}
          onClose={() => setRevoking(null)}
        />
      ) : null}
    </Section>
  );
}
