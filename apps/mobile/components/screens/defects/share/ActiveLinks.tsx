import type { ShareLink } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import { useActiveLinks } from '@/lib/shares/useActiveLinks';
import { commit } from '@/lib/store/commit';
import { useIsOnline } from '@/lib/sync/syncStatus';

export function ActiveLinks({ onOpen }: { onOpen: (link: ShareLink) => void }): ReactNode {
  const { t, instant } = useFormat();
  const { defects, shares } = usePlanData();
  const links = useActiveLinks(shares);
  const isOnline = useIsOnline();
  const [revoking, setRevoking] = useState<ShareLink | null>(null);
  if (links.length === 0) return null;

  const existing = new Set(defects.map(({ id }) => id));
  const revoke = async ({ planId, token }: ShareLink): Promise<void> => {
    if (await commit({ writes: [{ type: 'revokeShare', planId, token }] })) setRevoking(null);
  };

  return (
    <Section title={t('defects.share.active')}>
      <View>
        {links.map((link) => {
          const time = instant(link.expiresAt);
          const count = link.defectIds.filter((id) => existing.has(id)).length;
          return (
            <View key={link.token} style={[styles.row, layout.wrap, layout.hairline]}>
              <Touchable onPress={() => onOpen(link)} style={[styles.link, layout.tight]}>
                <Text variant="rowTitle" ink="link">
                  {t('defects.share.count', { count })}
                </Text>
                <Text variant="detail" ink="secondary">
                  {t('defects.share.expires', { time })}
                </Text>
              </Touchable>
              <Button
                kind="outlined"
                label={t('defects.share.revoke')}
                accessibilityLabel={t('defects.share.revokeOne', { time })}
                onPress={() => setRevoking(link)}
              />
            </View>
          );
        })}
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

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  link: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
