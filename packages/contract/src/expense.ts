import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, krwSchema, textSchema } from './fields';
import { LIMITS } from './limits';

export const EXPENSE_CATEGORIES = ['material', 'tools', 'food', 'transport', 'other'] as const;

export const expenseFieldsSchema = z.object({
  category: z.enum(EXPENSE_CATEGORIES),
  amountKrw: krwSchema,
  date: dateSchema,
  memo: textSchema(LIMITS.notesLength),
});

export const expenseCreateSchema = expenseFieldsSchema.extend({
  id: idSchema,
  memo: expenseFieldsSchema.shape.memo.default(''),
});

export const expensePatchSchema = expenseFieldsSchema.partial();

export const expenseSchema = expenseFieldsSchema.extend({
  id: idSchema,
  planId: idSchema,
  createdAt: instantSchema,
});

export type ExpenseCreate = z.infer<typeof expenseCreateSchema>;
export type ExpensePatch = z.infer<typeof expensePatchSchema>;
export type Expense = z.infer<typeof expenseSchema>;
