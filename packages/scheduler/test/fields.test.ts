import { CHOICE_FIELDS, DETAIL_FIELDS, FACT_FIELDS, PLAN_CHOICE_FIELDS } from '@chagok/contract';
import { expect, test } from 'vitest';
import { catalogue, changeBetween, hasDetails, isEmptyChange, withChange } from '../src';
import { tradeRulesOf, UNKNOWN_TRADE } from '../src/rules/trades';
import { get, scheduleOf, withDetails } from './support';

// These go by the contract's groups, so a field that is added there is tried here too.

const stored = withDetails(scheduleOf(['tiling']), 'tiling', {
  workDaysEdited: true,
  waitEdited: true,
});

function another(value) {
  if (Array.isArray(value)) return [...value, '2027-03-09'];
  if (typeof value === 'boolean') return !value;
  return typeof value === 'number' ? value + 1 : '2027-03-09';
}

const withAnother = (field) =>
  withDetails(stored, 'tiling', { [field]: another(get(stored, 'tiling')[field]) });
const throughDraft = (edited) =>
  withChange(stored, JSON.parse(JSON.stringify(changeBetween(stored, edited))));

test.each(CHOICE_FIELDS)('a draft carries a process’s %s', (field) => {
  expect(throughDraft(withAnother(field))).toEqual(withAnother(field));
});

test.each(PLAN_CHOICE_FIELDS)('a draft carries the plan’s %s', (field) => {
  const edited = { ...stored, [field]: another(stored[field]) };
  expect(throughDraft(edited)).toEqual(edited);
});

test.each([...DETAIL_FIELDS, ...FACT_FIELDS])(
  '%s is in no draft, and is not removed unasked',
  (field) => {
    expect(isEmptyChange(changeBetween(stored, withAnother(field)))).toBe(true);
    expect(hasDetails(get(withAnother(field), 'tiling'))).toBe(
      !['name', 'paidKrw'].includes(field),
    );
  },
);

test('every trade of the catalogue has site rules', () => {
  expect(catalogue.filter((entry) => tradeRulesOf(entry) === UNKNOWN_TRADE)).toEqual([]);
});
