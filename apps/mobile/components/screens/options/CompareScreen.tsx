import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { useToday } from '@/lib/dates/useToday';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import { scheduleViewOf } from '@/lib/schedule/scheduleView';
import { useAccount } from '@/lib/store/useAccount';
import { type ComparisonLine, differenceLines, figureLines, type Options } from './comparison';

function Lines({ lines, views }: { lines: ComparisonLine[]; views: Options }): ReactNode {
  return (
    <View>
      {lines.map(({ title, cells }, row) => (
        <View key={row} role="group" aria-label={title} style={[styles.line, layout.hairline]}>
          <Text variant="label" ink="secondary">
            {title}
          </Text>
          <View style={styles.columns}>
            {cells.map(({ text, ink, note }, side) => (
              <View
                key={side}
                accessible
                role="group"
                aria-label={[views[side]?.plan.name, text, note].filter(Boolean).join(', ')}
                style={layout.fill}
              >
                <Text variant="strong" ink={ink}>
                  {text}
                </Text>
                {note ? (
                  <Text variant="detail" ink="secondary">
                    {note}
                  </Text>
                ) : null}
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

/** The plans' names stay above their columns while the rest scrolls. */
function Comparison({ views }: { views: Options }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const differences = differenceLines(views, format);
  return (
    <>
      <View style={[styles.columns, styles.names, layout.hairline]}>
        {views.map(({ plan, draft }) => (
          <Touchable
            key={plan.id}
            onPress={() => router.push(planRoute(plan.id, 'schedule'))}
            style={[layout.fill, styles.name]}
          >
            <Text variant="heading" ink="link" numberOfLines={3}>
              {plan.name}
            </Text>
            {draft.change ? (
              <Text variant="caption" ink="secondary">
                {t('options.unsaved')}
              </Text>
            ) : null}
          </Touchable>
        ))}
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={layout.page}>
        <Lines lines={figureLines(views, format)} views={views} />
        <Section title={t('options.differences')} prominent>
          {differences.length > 0 ? (
            <Lines lines={differences} views={views} />
          ) : (
            <Text ink="secondary">{t('options.same')}</Text>
          )}
        </Section>
      </ScrollView>
    </>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useFormat();
  const today = useToday();
  const calendar = calendarOf(useAccount(({ offDays }) => offDays));
  const plans = useAccount((account) => account.plans);
  const [first, second] = plans.map((data) => scheduleViewOf(data, calendar, today));
  return (
    <Screen title={t('options.compare')} back="/" scroll={!second}>
      {first && second ? (
        <Comparison views={[first, second]} />
      ) : (
        <EmptyState title={t('options.needsTwo')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, gap: space.xxs },
  columns: { flexDirection: 'row', gap: space.md },
  names: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  name: { justifyContent: 'center' },
});
