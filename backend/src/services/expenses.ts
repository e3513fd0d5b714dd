import {
  expenseSchema,
  LIMITS,
  type Expense,
  type ExpenseCreate,
  type ExpensePatch,
} from '@chagok/contract';
import type { Database } from '../database/openDatabase';
import { inOrder, type Page } from '../database/pages';
import { Refusal } from '../Refusal';
import {
  bury,
  countOf,
  isNew,
  isStillThere,
  matching,
  requireOwn,
  type Selection,
} from './records';
import type { Write } from './write';

export function listExpenses(
  db: Database,
  selection: Selection,
  page?: Page<Expense>,
): Promise<Expense[]> {
  return db
    .selectFrom('expenses')
    .select(expenseSchema.keyof().options)
    .where(matching(selection))
    .$call(inOrder(['createdAt', 'id'], page))
    .execute();
}

export async function createExpense(
  write: Write,
  planId: string,
  expense: ExpenseCreate,
): Promise<void> {
  if (!(await isNew(write, { kind: 'expense', id: expense.id, planId }))) return;
  if ((await countOf(write.db, 'expense', { planId })) >= LIMITS.expensesPerPlan) {
    throw new Refusal('expense_limit', `A plan holds at most ${LIMITS.expensesPerPlan} expenses.`);
  }
  await write.db
    .insertInto('expenses')
    .values({ ...expense, ...write.stamp, planId, createdAt: write.now })
    .execute();
}

export async function updateExpense(
  write: Write,
  planId: string,
  id: string,
  patch: ExpensePatch,
): Promise<void> {
  await requireOwn(write, { kind: 'expense', id, planId });
  await write.db
    .updateTable('expenses')
    .set({ ...patch, version: write.stamp.version })
    .where('id', '=', id)
    .execute();
}

export async function deleteExpense(write: Write, planId: string, id: string): Promise<void> {
  if (await isStillThere(write, { kind: 'expense', id, planId }))
    await bury(write, 'expense', [id]);
}
