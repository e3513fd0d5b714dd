import { LIMITS, upgradeProcess } from '@chagok/contract';
import type { Format } from '@/lib/i18n/format';
import { sync } from '@/lib/i18n/messages/sync';
import type { Rejection } from '@/lib/store/queuedWrite';
import { actionOf, type Write } from '@/lib/store/write';

type Field = keyof typeof sync.en.field;
type Body = Extract<Write, { body: object }>['body'];
type ValueOf<Name extends Field, Each = Body> =
  Each extends Partial<Record<Name, infer Value>>
    ? Name extends keyof Each
      ? NonNullable<Value>
      : never
    : never;

const LIMIT_VALUES = {
  plans: LIMITS.plans,
  expenses: LIMITS.expensesPerPlan,
  defects: LIMITS.defectsPerPlan,
  items: LIMITS.itemsPerPlan,
  offDays: LIMITS.offDaysPerUser,
  links: LIMITS.linksPerUser,
  gigabytes: LIMITS.photoBytesPerUser / 1024 ** 3,
  megabytes: LIMITS.photoBytes / 1024 ** 2,
  megapixels: LIMITS.photoPixels / 1e6,
};

function isKeyOf<Table extends object>(table: Table, key: string): key is string & keyof Table {
  return key in table;
}

export function describeReason({ code, field }: Rejection, { t }: Format): string {
  const name = field?.split('.').findLast((part) => isKeyOf(sync.en.field, part));
  if (code === 'invalid' && name) {
    return t('sync.reason.invalidField', { field: t(`sync.field.${name}`) });
  }
  return t(`sync.reason.${isKeyOf(sync.en.reason, code) ? code : 'refused'}`, LIMIT_VALUES);
}

/** Fields that are not listed here hold text. */
function wordings(format: Format): { [Name in Field]?: (value: ValueOf<Name>) => string } {
  const { t, krw, dateWithYear } = format;
  return {
    startDate: dateWithYear,
    moveInDate: dateWithYear,
    date: dateWithYear,
    budgetKrw: krw,
    estimateKrw: krw,
    paidKrw: krw,
    amountKrw: krw,
    areaM2: (area) => t('common.area', { area }),
    category: (category) => t(`budget.categories.${category}`),
    type: (type) => t(`defects.types.${type}`),
    photoPaths: (paths) => t('defects.photos.count', { count: paths.length }),
    notificationsOn: (isOn) => t(isOn ? 'sync.value.on' : 'sync.value.off'),
    processes: (processes) =>
      processes
        .map(
          (it) => `\n${format.processName(upgradeProcess(it))} · ${format.range(it.start, it.end)}`,
        )
        .join(''),
    status(status) {
      if (status === 'open' || status === 'fixed') return t(`defects.statuses.${status}`);
      return status === 'draft' || status === 'saved' ? '' : t(`common.status.${status}`);
    },
  };
}

/** What the user entered, one `Label: value` to a line. */
export function describeData(write: Write, format: Format): string[] {
  const wordingOf = wordings(format);
  return Object.entries('body' in write ? write.body : {}).flatMap(
    ([name, value]: [string, unknown]) => {
      if (!isKeyOf(sync.en.field, name)) return [];
      const wording = (wordingOf[name] ?? String) as (value: unknown) => string;
      const isPatch = actionOf(write) === 'update';
      const text = (value != null && wording(value)) || (isPatch && format.t('sync.value.none'));
      return text ? [`${format.t(`sync.field.${name}`)}: ${text}`] : [];
    },
  );
}
