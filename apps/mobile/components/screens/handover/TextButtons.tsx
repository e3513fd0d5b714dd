import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { addToCalendar } from '@/lib/crews/addToCalendar';
import { exportCalendar } from '@/lib/crews/exportCalendar';
import type { Format } from '@/lib/i18n/format';
import { copyText } from '@/lib/outside/copyText';
import { shareText } from '@/lib/outside/shareText';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

interface Props {
  text: string;
  view: ScheduleView;
  /** The language of what is handed over. */
  format: Format;
}

export function TextButtons({ text, view, format }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.wrap}>
        <Button
          kind="outlined"
          label={t('crews.copySchedule')}
          style={layout.grow}
          onPress={() => void copyText(text)}
        />
        <Button
          icon="share-outline"
          label={t('crews.shareText')}
          style={layout.grow}
          onPress={() => void shareText(text)}
        />
      </View>
      <View style={layout.wrap}>
        {addToCalendar ? (
          <Button
            kind="outlined"
            label={t('crews.addToCalendar')}
            style={layout.grow}
            onPress={() => void addToCalendar?.(view, format)}
          />
        ) : null}
        <Button
          kind="outlined"
          label={t('crews.exportCalendar')}
          style={layout.grow}
          onPress={() => void exportCalendar(view, format)}
        />
      </View>
    </>
  );
}
