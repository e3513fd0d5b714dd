import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, typography } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';

interface Props {
  title: string;
  isFitted: boolean;
  onFit: (isFitted: boolean) => void;
  onToday: () => void;
  /** The chart sizes its rows by how large text is really drawn. */
  onTextScale: (scale: number) => void;
  /** With large text there is room for the title and the buttons only. */
  isTight: boolean;
}

export function Toolbar(props: Props): ReactNode {
  const { title, isFitted, onFit, onToday, onTextScale, isTight } = props;
  const { t } = useFormat();
  return (
    <View style={styles.toolbar}>
      <View style={layout.fill}>
        <View
          onLayout={({ nativeEvent: { layout: box } }) => {
            const scale = Math.round((box.height / typography.strong.lineHeight) * 10) / 10;
            if (scale > 0) onTextScale(scale);
          }}
        >
          <Text role="heading" aria-level={2} variant="strong" numberOfLines={1}>
            {title}
          </Text>
        </View>
        {isTight ? null : (
          <Text variant="caption" ink="secondary" numberOfLines={1}>
            {t('bars.hint')}
          </Text>
        )}
      </View>
      {isFitted ? null : (
        <Touchable onPress={onToday} style={styles.link}>
          <Text variant="strong" ink="link">
            {t('common.today')}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={t(isFitted ? 'bars.unfit' : 'bars.fit')}
        onPress={() => onFit(!isFitted)}
        style={styles.link}
      >
        <Icon name={isFitted ? 'search-outline' : 'scan-outline'} size={18} ink="link" />
        {isTight ? null : (
          <Text variant="strong" ink="link">
            {t(isFitted ? 'bars.unfitShort' : 'bars.fitShort')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
});
