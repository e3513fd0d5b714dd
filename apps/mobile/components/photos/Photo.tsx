import type { PhotoSize } from '@chagok/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { colors, radius, space } from '@/constants/theme';
import { usePhotoUri } from '@/lib/photos/usePhotoUri';
import { useIsOnline } from '@/lib/sync/syncStatus';

interface Props {
  /** Give it as the key too: a `Photo` shows one photo for life. */
  path: string;
  size: PhotoSize;
  /** Leave out where the control around it has the name. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function Photo({ path, size, label, style }: Props): ReactNode {
  const { t } = useTranslation();
  const uri = usePhotoUri(path, size);
  const isOnline = useIsOnline();
  const isFull = size === 'full';
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={label}
          resizeMode={isFull ? 'contain' : 'cover'}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      ) : null}
      {uri === undefined && isFull ? <ActivityIndicator aria-label={label} /> : null}
      {uri === null ? <Icon name="cloud-offline-outline" ink="secondary" /> : null}
      {uri === null && isFull ? (
        <Text ink="secondary" style={styles.reason}>
          {t(isOnline ? 'defects.photos.unavailable' : 'defects.photos.offline')}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.recessed,
  },
  // A phone keeps a picture's transparency until the backend puts white behind it.
  image: { backgroundColor: colors.panel },
  reason: { padding: space.md, textAlign: 'center' },
});
