import type { Job } from '@chagok/contract';
import type { ParseKeys } from 'i18next';
import { dotted } from '@/lib/i18n/dotted';
import type { Format } from '@/lib/i18n/format';
import { sync } from '@/lib/i18n/messages/sync';
import type { Excerpt, Values } from '@/lib/store/kept';

export function isKeyOf<Table extends object>(
  table: Table,
  key: string,
): key is string & keyof Table {
  return key in table;
}

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

/** Where the words for each field's fixed values are. */
const VALUE_WORDS: Record<string, string> = {
  category: 'budget.categories',
  type: 'defects.types',
  arrangement: 'sync.value',
};

/** A form that was open gives its text as typed, so a value is worded by what it is. */
function describeValue(field: string, value: unknown, { kind }: Excerpt, format: Format): string {
  const { t } = format;
  if (value === null || value === undefined || value === '') return '';
  if (typeof value === 'boolean') return t(value ? 'sync.value.yes' : 'sync.value.no');
  if (typeof value === 'number') {
    if (field === 'areaM2') return t('common.area', { area: value });
    return field.endsWith('Krw') ? format.krw(value) : String(value);
  }
  if (field === 'removedPhotos') return String((value as []).length);
  if (Array.isArray(value)) return value.map((date) => format.date(date)).join(', ');
  const text = String(value);
  const statuses = kind === 'defect' ? 'defects.statuses' : 'common.status';
  const words = field === 'status' ? statuses : VALUE_WORDS[field];
  if (words) return t(`${words}.${text}` as ParseKeys);
  const isDate = /(date|start|end|on|from)$/i.test(field) && field !== 'location';
  return isDate && ISO_DATE.test(text) ? format.dateWithYear(text) : text;
}

/** One `Label: value` to a line. Empty fields are left out, unless nothing else would be said. */
export function describeValues(
  excerpt: Excerpt,
  format: Format,
  values = excerpt.values,
): string[] {
  const { t } = format;
  if (values.isRemoved) return [t('sync.value.removed')];
  const fields = Object.keys(values).filter((field) => isKeyOf(sync.en.field, field));
  const lines = fields.map((field) => ({
    label: t(`sync.field.${field}`),
    text: describeValue(field, values[field], excerpt, format),
  }));
  const said = lines.filter(({ text }) => text);
  return (said.length > 0 ? said : lines).map(
    ({ label, text }) => `${label}: ${text || t('sync.value.none')}`,
  );
}

function nameOfTick(key: string, job: string, { t }: Format): string {
  const [step = '', processId] = key.split(':');
  if (!processId) return t(`todo.paperwork.${step}` as ParseKeys, { defaultValue: '' });
  return step === 'measure' ? t('todo.measure', { name: job }) : job;
}

/** `Payment · Carpentry · Deposit` */
export function describeRecord(excerpt: Excerpt, format: Format): string {
  const naming: Values = excerpt.naming ?? {};
  const kind = format.t(`sync.kind.${excerpt.kind}`);
  const job = naming.code ? format.processName(naming as Job) : '';
  if (excerpt.kind === 'process') return job || kind;
  if (excerpt.kind === 'tick') return dotted(kind, nameOfTick(String(naming.key), job, format));
  // A memo, an amount or a date is not said twice.
  const unsaid = ['memo', 'amountKrw', 'date'].filter((field) => !(field in excerpt.values));
  const fields = ['category', ...unsaid, 'type', 'location', 'crewName', 'label'];
  const own = [...(job ? [] : ['name']), ...fields].map((field) =>
    describeValue(field, naming[field], excerpt, format),
  );
  return dotted(kind, job, ...own);
}
