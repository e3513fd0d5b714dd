import { type Parsed, parseArea, parseDays, parseKrw } from '@chagok/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** The contract's rules as a form needs them: from typed text, with errors in the user's words. */
export type Typed<Value> = z.ZodType<Value, string>;

function fromParser<Cause extends string>(
  parse: (text: string) => Parsed<Cause>,
  messageOf: (cause: Cause) => string,
): Typed<number> {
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

/** An empty field gives `blank`. */
export function typedKrwOr<Blank>(t: TFunction, blank: Blank): Typed<number | Blank> {
  return z.string().transform((text, context) => {
    const parsed = parseKrw(text);
    if ('value' in parsed) return parsed.value;
    if (parsed.error !== 'empty') context.addIssue(t(`input.krw.${parsed.error}`));
    return blank;
  });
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
