import type { Expense } from '@chagok/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';

interface Props {
  expense: Expense;
  onPress: (expense: Expense) => void;
}

/** Unlike `Row`, it cuts a long memo short, and moves the amount below when text is large. */
export const ExpenseRow = memo(function ExpenseRow({ expense, onPress }: Props): ReactNode {
  const { t, krw, date } = useFormat();
  const { memo, amountKrw } = expense;
  const category = t(`budget.categories.${expense.category}`);
  return (
    <Touchable onPress={() => onPress(expense)} style={[styles.row, layout.wrap, layout.hairline]}>
      <View style={[styles.words, layout.tight]}>
        <Text variant="rowTitle" numberOfLines={2}>
          {memo || category}
        </Text>
        <Text variant="detail" ink="secondary">
          {dotted(date(expense.date), memo && category)}
        </Text>
      </View>
      <Text variant="rowTitle">{krw(amountKrw)}</Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  words: { flexGrow: 1, flexBasis: '50%' },
});
