import {
  MAN,
  type Parsed,
  parseArea,
  parseDays,
  parseKrw,
  parseTime,
  readKrw,
} from '@chagok/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Format } from '@/lib/i18n/format';

/** The contract's rules as a form needs them: from typed text, with errors in the user's words. */
export type Typed<Value> = z.ZodType<Value, string>;

function fromParser<Cause extends string, Value>(
  parse: (text: string) => Parsed<Cause, Value>,
  messageOf: (cause: Cause) => string,
): Typed<Value> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if ('value' in parsed) return parsed.value;
    context.addIssue(messageOf(parsed.error));
    return z.NEVER;
  });
}

export function typedKrw(t: TFunction): Typed<number> {
  return fromParser(parseKrw, (cause) => t(`input.krw.${cause}`));
}

/** A budget or a crew's price. One that may have left out its 만 waits for the field's question. */
export function typedPrice(t: TFunction): Typed<number> {
  return z
    .string()
    .refine((text) => {
      const read = readKrw(text);
      return 'error' in read || read.inMan === null;
    }, t('input.whichAmount'))
    .pipe(typedKrw(t));
}

function orNull<Value>(typed: Typed<Value>): Typed<Value | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(typed.nullable());
}

export function typedPriceOrNull(t: TFunction): Typed<number | null> {
  return orNull(typedPrice(t));
}

export function typedTimeOrNull(t: TFunction): Typed<string | null> {
  return orNull(fromParser(parseTime, () => t('site.sharing.notTime')));
}

/** A stored price as its field shows it. A tiny one names its unit, as it has been confirmed. */
export function priceText(amount: number | null, { digits, krw }: Format): string {
  if (amount === null) return '';
  return amount > 0 && amount < MAN ? krw(amount) : digits(amount);
}

export function typedArea(t: TFunction): Typed<number> {
  return fromParser(parseArea, (cause) => t(`input.area.${cause}`));
}

export function typedDays(t: TFunction, min: number, max: number): Typed<number> {
  return fromParser(
    (text) => parseDays(text, min, max),
    () => t('input.days', { min, max }),
  );
}

/** Words the errors of one of the contract's text fields. */
export function typedText(t: TFunction, field: z.ZodString): Typed<string> {
  return z.string().transform((text, context) => {
    const { data, error } = field.safeParse(text);
    const issue = error?.issues[0];
    if (issue?.code === 'too_big')
      context.addIssue(t('input.tooLong', { count: Number(issue.maximum) }));
    else if (issue)
      context.addIssue(t(issue.code === 'too_small' ? 'input.required' : 'input.unstorable'));
    return data ?? z.NEVER;
  });
}
