import { costFieldsOf, PROCESS_DEFAULTS } from '@chagok/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { budgetSums, chosenQuote, jobAccounts, termsOf, totalOf } from '../src';

const job = (code, fields = {}) => ({ ...PROCESS_DEFAULTS, id: code, code, ...fields });
const payment = (process, amountKrw, isPaid = true) => ({
  ...costFieldsOf(process),
  amountKrw,
  isPaid,
  date: '2027-03-08',
});
const accountsOf = (processes, payments, quotes = []) =>
  jobAccounts(processes, { quotes, payments });

describe('what is owed', () => {
  test.each([
    ['the rest of the estimate', 3000, [[500, true]], { owedKrw: 2500, overpaidKrw: 0 }],
    ['a due payment once', 3000, [[2000, false]], { owedKrw: 3000, paidKrw: 0 }],
    ['due payments above the estimate', 3000, [[3500, false]], { owedKrw: 3500 }],
    ['only what is due, with no estimate', null, [[500, true]], { owedKrw: 0, overpaidKrw: 500 }],
    ['nothing after overpaying', 3000, [[3200, true]], { owedKrw: 0, overpaidKrw: 200 }],
  ])('is %s', (_, estimateKrw, rows, sums) => {
    const tiling = job('tiling', { estimateKrw, paidKrw: 999 });
    const payments = rows.map((row) => payment(tiling, ...row));
    expect(accountsOf([tiling], payments)).toMatchObject([sums]);
  });
});

describe('payments for a process that is gone', () => {
  const tiling = job('tiling', { estimateKrw: 3000 });
  const payments = [payment(tiling, 500), payment(tiling, 2500, false)];

  test('stay in view under its name, and are no longer due', () => {
    expect(accountsOf([], payments)).toMatchObject([
      { job: { code: 'tiling' }, process: undefined, paidKrw: 500, owedKrw: 0 },
    ]);
  });

  test('return when the trade is picked again, but not to its second visit', () => {
    const visit = job('tiling', { id: 'visit', secondVisit: true });
    const again = job('tiling', { id: 'again' });
    expect(accountsOf([visit, again], payments)).toMatchObject([{ paidKrw: 0 }, { paidKrw: 500 }]);
  });

  test('never pass from one own process to another', () => {
    const blinds = job('own', { id: 'blinds', name: 'Blinds' });
    expect(accountsOf([job('own')], [payment(blinds, 500)])).toMatchObject([
      { paidKrw: 0 },
      { job: { name: 'Blinds' }, paidKrw: 500 },
    ]);
  });
});

describe('choosing a quote', () => {
  const quote = (crewName, amountKrw) => ({ processId: 'tiling', crewName, phone: '', amountKrw });
  const quotes = [quote('Kim', 3000), quote('Lee', 3000), quote('', 2000)];
  const accountWith = (terms) => accountsOf([job('tiling', terms)], [], quotes)[0];

  test.each(quotes)('marks that one: "$crewName"', (it) => {
    expect(chosenQuote(accountWith(termsOf(it)))).toBe(it);
  });
});

test('every won is counted once, whatever is removed or picked again', () => {
  const krw = fc.integer({ min: 0, max: 10_000_000_000 });
  const jobs = fc.uniqueArray(
    fc.record({
      code: fc.constantFrom('tiling', 'wallpaper', 'flooring', 'kitchen', 'own'),
      estimateKrw: fc.option(krw),
      fate: fc.constantFrom('kept', 'removed', 'repicked'),
      rows: fc.array(fc.tuple(krw, fc.boolean()), { maxLength: 5 }),
    }),
    { selector: ({ code }) => code },
  );
  const add = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);
  fc.assert(
    fc.property(jobs, krw, (all, budgetKrw) => {
      const payments = all.flatMap(({ code, rows }) => rows.map((it) => payment(job(code), ...it)));
      const processes = all
        .filter(({ fate }) => fate !== 'removed')
        .map(({ code, estimateKrw, fate }) =>
          job(code, { estimateKrw, id: fate === 'kept' ? code : `new ${code}` }),
        );
      const accounts = accountsOf(processes, payments);

      expect(accounts.flatMap((it) => it.payments)).toHaveLength(payments.length);
      expect(totalOf(accounts, 'paidKrw')).toBe(
        add(payments.map(({ amountKrw, isPaid }) => (isPaid ? amountKrw : 0))),
      );
      for (const { process, payments: own, paidKrw, owedKrw, overpaidKrw } of accounts) {
        const agreedKrw = Math.max(process?.estimateKrw ?? 0, add(own.map((it) => it.amountKrw)));
        expect(owedKrw).toBe(process ? agreedKrw - paidKrw : 0);
        expect(paidKrw - overpaidKrw).toBe(Math.min(paidKrw, process?.estimateKrw ?? 0));
      }
      expect(budgetSums(budgetKrw, processes, []).remainingKrw).toBe(
        budgetKrw - add(processes.map(({ estimateKrw }) => estimateKrw ?? 0)),
      );
    }),
    { seed: 2027, numRuns: 300 },
  );
});
