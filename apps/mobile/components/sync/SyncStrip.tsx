import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, type Tone, tones } from '@/constants/theme';
import { dotted } from '@/lib/i18n/dotted';
import { type SyncCondition, useSyncSummary } from './useSyncSummary';

const LOOKS: Record<SyncCondition | 'attention', { tone: Tone; icon: IconName }> = {
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  sending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  serverBusy: { tone: 'caution', icon: 'cloud-offline-outline' },
  serverFull: { tone: 'bad', icon: 'alert-circle-outline' },
  deviceFailed: { tone: 'bad', icon: 'alert-circle-outline' },
  needsUpdate: { tone: 'bad', icon: 'alert-circle-outline' },
  partlyRead: { tone: 'caution', icon: 'alert-circle-outline' },
  attention: { tone: 'caution', icon: 'warning-outline' },
};

interface Props {
  condition: SyncCondition | null;
  reviewCount: number;
  onPress: () => void;
}

export function SyncStrip({ condition, reviewCount, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const summary = useSyncSummary(condition);
  const { tone, icon } = LOOKS[reviewCount > 0 || !condition ? 'attention' : condition];
  const { fill, border } = tones[tone];
  const label = dotted(
    reviewCount > 0 && t('sync.attention', { count: reviewCount }),
    condition && summary,
  );
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.row, styles.strip, { backgroundColor: fill, borderBottomColor: border }]}
    >
      <Icon name={icon} size={16} ink={tone} />
      <Text variant="detail" ink={tone} style={layout.fill}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} ink={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderBottomWidth: 1 },
});
