import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  paths: string[];
  onRemove: (path: string) => void;
}

/** Thumbnails that open the full photo. */
export function PhotoGrid({ paths, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<string | null>(null);
  const numberOf = (path: string): { number: number } => ({ number: paths.indexOf(path) + 1 });

  return (
    <View style={styles.grid}>
      {paths.map((path) => (
        <View key={path}>
          <Touchable
            aria-label={t('defects.photos.one', numberOf(path))}
            onPress={() => setOpened(path)}
          >
            <Photo path={path} size="thumb" style={styles.thumb} />
          </Touchable>
          <Touchable
            aria-label={t('defects.photos.remove', numberOf(path))}
            onPress={() => onRemove(path)}
            style={styles.remove}
          >
            <View style={styles.cross}>
              <Icon name="close" size={16} ink="onPrimary" />
            </View>
          </Touchable>
        </View>
      ))}
      {opened ? (
        <Sheet title={t('defects.photos.one', numberOf(opened))} onClose={() => setOpened(null)}>
          <Photo
            key={opened}
            path={opened}
            size="full"
            label={t('defects.photos.one', numberOf(opened))}
            style={styles.full}
          />
        </Sheet>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  thumb: { width: 88, height: 88 },
  remove: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    alignItems: 'flex-end',
    padding: space.sm,
  },
  cross: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.primary },
  full: { width: '100%', aspectRatio: 3 / 4 },
});
