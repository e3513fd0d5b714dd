import { catalogueEntry, tasksByDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted, Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ProcessProps } from './processProps';

export function ProcessTasks({ process, view }: ProcessProps): ReactNode {
  const { t, text, range } = useFormat();
  if (!catalogueEntry(process.code)) return null;

  // A task that lasts several days gets one row.
  const spans = new Map<string, { start: string; end: string }>();
  for (const [date, tasks] of tasksByDate(process, view.calendar)) {
    const detail = dotted(...tasks.map(text));
    spans.set(detail, { start: spans.get(detail)?.start ?? date, end: date });
  }
  return (
    <Section title={t('process.tasks')}>
      <View>
        {[...spans].map(([detail, { start, end }]) => (
          <Row key={detail} title={range(start, end)} detail={detail} />
        ))}
      </View>
    </Section>
  );
}
