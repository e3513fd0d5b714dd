import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { PAGE, type Page } from '@/lib/pages/Page';
import { PageCanvas } from './PageCanvas';
import type { PageCanvasProps } from './pageCanvasProps';

interface Props {
  page: Page;
  canvas: PageCanvasProps['ref'];
}

/** The whole page, or after a tap the page at its size on paper. */
export function PagePreview({ page, canvas }: Props): ReactNode {
  const { t } = useTranslation();
  const [zoomed, setZoomed] = useState(false);
  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={!zoomed && styles.fitted}>
      <Touchable
        aria-label={t('pages.zoom', { title: page.title })}
        aria-expanded={zoomed}
        onPress={() => setZoomed(!zoomed)}
        style={[styles.paper, !zoomed && styles.fitted]}
      >
        <PageCanvas page={page} ref={canvas} />
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colors.line },
  paper: { width: PAGE.width, aspectRatio: PAGE.width / PAGE.height },
  fitted: { width: '100%' },
});
