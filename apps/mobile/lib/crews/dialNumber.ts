import { findPhoneNumbersInText } from 'libphonenumber-js/min';

/** The first number in what was typed, ready to dial. The typed form is what stays on screen. */
export function dialNumber(typed: string): string | null {
  const [found] = findPhoneNumbersInText(typed.normalize('NFKC'), { defaultCountry: 'KR' });
  if (!found) return null;
  const { number } = found;
  // Service numbers such as 1588 cannot be reached with a country code.
  return number.country === 'KR' ? number.formatNational().replace(/\D/g, '') : number.number;
}
