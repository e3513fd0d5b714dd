type Tree = { readonly [key: string]: string | Tree };

/** Korean has no plural, so it leaves out English's `_one` forms. */
type Korean<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Korean<English[Key]>;
};

/**
 * One area's texts in both languages; the compiler checks that their keys agree.
 * `key` is the general form and `key_one` the English singular, chosen by `count`.
 * In Korean, `{{name, topic}}`, `subject`, `object` and `with` add 은/는, 이/가, 을/를 and 과/와.
 */
export function defineMessages<const English extends Tree>(
  en: English,
  ko: Korean<NoInfer<English>>,
): { en: English; ko: Korean<English> } {
  return { en, ko };
}
