import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { type Excerpt, photoPathsIn, type Values } from '@/lib/store/kept';
import { describeRecord, describeValues } from '@/lib/sync/describeExcerpt';

/** A record's name, values and photos. The text can be selected, to be copied elsewhere. */
export function ExcerptView({
  excerpt,
  standing,
}: {
  excerpt: Excerpt;
  standing?: Values;
}): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [enlarged, setEnlarged] = useState<string>();
  const lines = describeValues(excerpt, format);
  const paths = photoPathsIn(excerpt);
  const standingLines = standing ? describeValues(excerpt, format, standing) : [];

  return (
    <View style={layout.tight}>
      <Text variant="rowTitle">{describeRecord(excerpt, format)}</Text>
      {lines.length > 0 ? <Text selectable>{lines.join('\n')}</Text> : null}
      {standingLines.length > 0 ? (
        <Text variant="detail" ink="secondary">
          {[t('sync.standing'), ...standingLines].join(' · ')}
        </Text>
      ) : null}
      {paths.length > 0 ? <Text>{t('sync.photosAdded')}</Text> : null}
      {paths.length > 0 ? (
        <View style={layout.wrap}>
          {paths.map((path, index) => (
            <Touchable
              key={path}
              aria-label={t('defects.photos.one', { number: index + 1 })}
              aria-expanded={path === enlarged}
              onPress={() => setEnlarged(path === enlarged ? undefined : path)}
            >
              <Photo path={path} size="thumb" style={styles.thumb} />
            </Touchable>
          ))}
        </View>
      ) : null}
      {enlarged ? <Photo key={enlarged} path={enlarged} size="full" style={styles.full} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: { width: 72, height: 72 },
  full: { aspectRatio: 1 },
});
