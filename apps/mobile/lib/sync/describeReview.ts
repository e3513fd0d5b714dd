import { LIMITS } from '@chagok/contract';
import type { Format } from '@/lib/i18n/format';
import { sync } from '@/lib/i18n/messages/sync';
import { isKeyOf } from './describeExcerpt';
import type { Review } from './rules/reviews';

const LIMIT_VALUES = {
  plans: LIMITS.plans,
  expenses: LIMITS.expensesPerPlan,
  defects: LIMITS.defectsPerPlan,
  items: LIMITS.itemsPerPlan,
  photos: LIMITS.photosPerDefect,
  offDays: LIMITS.offDaysPerUser,
  links: LIMITS.linksPerUser,
  gigabytes: LIMITS.photoBytesPerUser / 1024 ** 3,
  megabytes: LIMITS.photoBytes / 1024 ** 2,
  megapixels: LIMITS.photoPixels / 1e6,
};

export function describeCause({ cause, removes }: Review, { t }: Format): string {
  const { code, field } = typeof cause === 'string' ? { code: cause, field: undefined } : cause;
  const name = field?.split('.').findLast((part) => isKeyOf(sync.en.field, part));
  if (code === 'invalid' && name) {
    return t('sync.reason.invalidField', { field: t(`sync.field.${name}`) });
  }
  const values = { ...LIMIT_VALUES, kind: removes ? t(`sync.kind.${removes}`).toLowerCase() : '' };
  return t(`sync.reason.${isKeyOf(sync.en.reason, code) ? code : 'refused'}`, values);
}

/** The label of the button that calls the engine's `retry`. */
export function describeRetry({ cause, removes }: Review, { t }: Format): string {
  if (removes) return t(removes === 'plan' ? 'plans.menu.delete' : 'sync.answer.remove');
  if (typeof cause === 'string') return t('sync.answer.restore');
  const isWithheld = cause.code === 'server_lost' || cause.code === 'old_copy';
  return t(isWithheld ? 'sync.answer.send' : 'common.retry');
}
