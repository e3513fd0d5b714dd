/** Korea's one rate. */
export const VAT_PERCENT = 10;

export type Vat = 'extra' | 'included' | 'unsaid';

const TAX = String.raw`(?:부가\s*(?:가치)?세|세금|v\.?a\.?t\.?|tax)[는은]?(?:\s*\(?10\s*%\)?)?`;
const ASKED_FOR = {
  extra: String.raw`${TAX}\s*(?:별도|[미불]포함|제외|추가|따로|extra|excluded|not included)|(?:\+|plus|ex(?:cl(?:uding)?)?\.?|before)\s*${TAX}(?:\s*별도)?|\+\s*10\s*%|부별`,
  included: String.raw`${TAX}\s*(?:포함가?|included|incl?\.?)|(?:incl?(?:uding)?\.?|with)\s*${TAX}|부포`,
};

// Only words at either end speak for the whole sum. "+ 부가세 35만" is one of its terms.
const PHRASES = (['extra', 'included'] as const).map((vat) => ({
  vat,
  pattern: new RegExp(
    String.raw`^[([]?(?:${ASKED_FOR[vat]})[)\]]?[\s,:]*|[\s,/]*[([]?\s*(?:${ASKED_FOR[vat]})\s*[)\]]?$`,
  ),
}));

export const MENTIONS_VAT = new RegExp(`${TAX}|별도$`);

/** Takes "부가세 별도", "+VAT" and the like off an amount. */
export function splitVat(text: string): { sum: string; vat: Vat } {
  const phrase = PHRASES.find(({ pattern }) => pattern.test(text));
  return phrase
    ? { sum: text.replace(phrase.pattern, '').replace(/^\((.*\+.*)\)$/, '$1'), vat: phrase.vat }
    : { sum: text, vat: 'unsaid' };
}
