import type { Quote } from '@chagok/contract';
import { chosenQuote, termsOf } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { replaceDetails } from '@/lib/costs/replaceDetails';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import type { CostProps } from './costProps';
import { QuoteSheet } from './QuoteSheet';
import { RecordList } from './RecordList';

export function QuoteList({ planId, account }: CostProps): ReactNode {
  const { t, krw } = useFormat();
  const [form, setForm] = useState<{ quote?: Quote } | null>(null);
  const { process, quotes } = account;
  const chosen = chosenQuote(account);
  const amounts = quotes.map(({ amountKrw }) => amountKrw);
  const lowestKrw = new Set(amounts).size > 1 ? Math.min(...amounts) : null;

  const rows = quotes.map((quote, index) => {
    const name = quote.crewName || t('costs.quote.unnamed', { number: index + 1 });
    const isChosen = quote === chosen;
    const choose = (): void => {
      if (!process || isChosen) return;
      void replaceDetails(planId, process, termsOf(quote), t('costs.quote.chosen', { name }));
    };
    return (
      <View key={quote.id} style={[layout.row, layout.hairline]}>
        <Touchable
          role="radio"
          aria-checked={isChosen}
          disabled={!process}
          onPress={choose}
          style={[layout.row, layout.fill, styles.quote]}
        >
          <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={22} />
          <View style={[layout.fill, layout.tight]}>
            <View style={layout.wrap}>
              <Text variant="rowTitle">{krw(quote.amountKrw)}</Text>
              {quote.amountKrw === lowestKrw ? <Pill label={t('costs.quote.lowest')} /> : null}
            </View>
            <Text variant="detail" ink="secondary">
              {dotted(name, quote.phone, quote.note)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="create-outline"
          ink="secondary"
          label={t('costs.quote.editOf', { name })}
          onPress={() => setForm({ quote })}
        />
      </View>
    );
  });

  return (
    <>
      <RecordList kind="quote" rows={rows} onAdd={process && (() => setForm({}))} />
      {form ? (
        <QuoteSheet
          planId={planId}
          account={account}
          record={form.quote}
          onClose={() => setForm(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ quote: { paddingVertical: space.sm } });
