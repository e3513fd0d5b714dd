import type { Defect, ShareLink } from '@chagok/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';

const DEFECTS_NAMED = 3;

interface Props {
  link: ShareLink;
  /** Those of its defects that still exist. */
  defects: readonly Defect[];
  /** Its revoke has not reached the server. */
  isClosing: boolean;
  onOpen: (link: ShareLink) => void;
  onRevoke: (link: ShareLink) => void;
}

export function LinkRow({ link, defects, isClosing, onOpen, onRevoke }: Props): ReactNode {
  const { t, instant } = useFormat();
  const count = t('defects.share.count', { count: defects.length });
  const named = defects.slice(0, DEFECTS_NAMED).map(({ type, location }) =>
    t(location ? 'defects.share.named' : `defects.types.${type}`, {
      type: t(`defects.types.${type}`),
      location,
    }),
  );
  const names = [...named, ...(defects.length > DEFECTS_NAMED ? ['…'] : [])].join(', ') || count;
  const time = instant(link.expiresAt);

  return (
    <View style={[styles.row, layout.hairline]}>
      <Touchable onPress={() => onOpen(link)} style={[layout.fill, layout.tight, styles.link]}>
        <Text variant="rowTitle" ink="link" numberOfLines={2}>
          {names}
        </Text>
        <Text variant="detail" ink="secondary">
          {dotted(defects.length > 0 && count, t('defects.share.expires', { time }))}
        </Text>
        {isClosing ? (
          <Text variant="detail" ink="caution">
            {t('defects.share.closing')}
          </Text>
        ) : null}
      </Touchable>
      {isClosing ? null : (
        <Button
          kind="outlined"
          label={t('defects.share.revoke')}
          accessibilityLabel={t('defects.share.revokeOne', { names, time })}
          onPress={() => onRevoke(link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  link: { justifyContent: 'center' },
});
