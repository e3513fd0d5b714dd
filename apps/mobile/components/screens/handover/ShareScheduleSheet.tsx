import { type ReactNode, useRef, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { View } from '@/components/ui/View';
import { scheduleText } from '@/lib/crews/scheduleText';
import { formatFor } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import { drawNoticePage } from '@/lib/pages/drawNoticePage';
import { drawSchedulePage } from '@/lib/pages/drawSchedulePage';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { PageButtons } from './PageButtons';
import type { PageCanvasHandle } from './pageCanvasProps';
import { PagePreview } from './PagePreview';
import { SiteSheet } from './SiteSheet';
import { TextButtons } from './TextButtons';

const TABS = ['picture', 'notice', 'text'] as const;
const DRAW = { picture: drawSchedulePage, notice: drawNoticePage };

interface Props {
  view: ScheduleView;
  firstTab?: (typeof TABS)[number];
  onClose: () => void;
}

/** Shares stored dates only, so that no crew is told a date that a draft is just trying out. */
export function ShareScheduleSheet({ view, firstTab = 'picture', onClose }: Props): ReactNode {
  const appFormat = useFormat();
  const { t } = appFormat;
  const { plan, stored, calendar } = view;
  const [tab, setTab] = useState(firstTab);
  const [madeAt] = useState(() => new Date());
  // Crews and neighbours read Korean, whatever the owner's phone speaks.
  const [inKorean, setInKorean] = useState(false);
  const [editingSite, setEditingSite] = useState(false);
  const canvas = useRef<PageCanvasHandle>(null);

  const format = inKorean ? formatFor('ko') : appFormat;
  const source = { plan, processes: stored.processes, calendar, format, madeAt };
  const page = tab === 'text' ? null : DRAW[tab](source);
  const text = page ? '' : scheduleText(plan, stored, calendar, format);
  const lacksSite = tab === 'notice' && !(plan.address && plan.workHours && plan.siteContact);

  return (
    <Sheet
      title={t('crews.share')}
      onClose={onClose}
      footer={
        page ? (
          <PageButtons page={page} fileName={`chagok-${tab}-${view.today}.png`} canvas={canvas} />
        ) : (
          <TextButtons text={text} view={view} format={format} />
        )
      }
    >
      <UnderlineTabs
        tabs={TABS}
        labelOf={(name) => t(`pages.tab.${name}`)}
        active={tab}
        onChange={setTab}
      />
      {view.draft.change ? <Banner tone="caution" text={t('crews.savedOnly')} /> : null}
      {!page && tab !== 'text' ? <Banner text={t('pages.tooLong')} /> : null}
      <View style={layout.row}>
        <Button
          kind={lacksSite ? 'outlined' : 'text'}
          icon="create-outline"
          label={t(lacksSite ? 'pages.site.missing' : 'pages.site.open')}
          style={layout.fill}
          onPress={() => setEditingSite(true)}
        />
        {appFormat.language === 'ko' ? null : (
          <Chip
            role="checkbox"
            label={t('pages.inKorean')}
            selected={inKorean}
            onPress={() => setInKorean(!inKorean)}
          />
        )}
      </View>
      {page ? <PagePreview page={page} canvas={canvas} /> : <Text selectable>{text}</Text>}
      {editingSite ? <SiteSheet plan={plan} onClose={() => setEditingSite(false)} /> : null}
    </Sheet>
  );
}
