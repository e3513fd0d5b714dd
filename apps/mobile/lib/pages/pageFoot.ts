import { isNeverSaved } from '@chagok/contract';
import dayjs from 'dayjs';
import { colors, tones } from '@/constants/theme';
import { localDateOf } from '@/lib/dates/localDate';
import { lines, PAGE, type Shape } from './Page';
import type { PageSource } from './PageSource';

const MIDDLE = PAGE.height - PAGE.margin - 4;

/** Nothing else is drawn below this. */
export const FOOT_TOP = MIDDLE - 22;

/** Says whether the dates are saved and when the page was made, so that an old copy shows. */
export function pageFoot({ plan, format, madeAt }: PageSource): Shape[] {
  const { t } = format;
  const made = t('pages.made', {
    date: format.dateWithYear(localDateOf(madeAt)),
    time: dayjs(madeAt).format('HH:mm'),
  });
  return [
    ...lines([t(`pages.status.${plan.status}`)], PAGE.margin, MIDDLE, {
      fontSize: 13,
      fontWeight: '700',
      fill: isNeverSaved(plan) ? tones.caution.text : colors.secondary,
    }),
    ...lines([made], PAGE.width - PAGE.margin, MIDDLE, {
      fontSize: 13,
      fill: colors.secondary,
      textAnchor: 'end',
    }),
  ];
}
