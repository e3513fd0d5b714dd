import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { showToast } from '@/lib/feedback/toast';
import { printHtml } from '@/lib/outside/printHtml';
import { shareFile } from '@/lib/outside/shareFile';
import type { Page } from '@/lib/pages/Page';
import { pageHtml } from '@/lib/pages/pageMarkup';
import type { PageCanvasHandle } from './pageCanvasProps';

interface Props {
  page: Page;
  fileName: string;
  canvas: RefObject<PageCanvasHandle | null>;
}

export function PageButtons({ page, fileName, canvas }: Props): ReactNode {
  const { t } = useTranslation();
  const [busy, setBusy] = useState<'share' | 'print' | null>(null);

  const run = (action: 'share' | 'print', work: Promise<void>): void => {
    setBusy(action);
    work.catch(() => showToast(t(`pages.${action}Failed`), 'failed')).finally(() => setBusy(null));
  };
  const share = async (): Promise<void> => {
    const png = await canvas.current?.toPng();
    if (!png) return;
    const bytes = Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0));
    await shareFile(fileName, bytes, 'image/png');
  };

  return (
    <View style={layout.wrap}>
      <Button
        kind="outlined"
        icon="print-outline"
        label={t('pages.print')}
        busy={busy === 'print'}
        style={layout.grow}
        onPress={() => run('print', printHtml(pageHtml(page)))}
      />
      <Button
        icon="share-outline"
        label={t('pages.shareImage')}
        busy={busy === 'share'}
        style={layout.grow}
        onPress={() => run('share', share())}
      />
    </View>
  );
}
