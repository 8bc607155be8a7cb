import { AsYouType, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { fieldProblem } from '../api/problem';
import { both } from '../text/localized';

/** The number in international form, however it was typed, or null if it is not one. */
export function readPhone(typed: string, country: string): string | null {
  const parsed = parsePhoneNumberFromString(
    typed,
    isSupportedCountry(country) ? country : undefined,
  );
  return parsed?.isPossible() ? parsed.number : null;
}

/** The international form of a number that may be only partly typed. */
export function phoneBeginning(typed: string, country: string): string | undefined {
  const partial = new AsYouType(isSupportedCountry(country) ? country : undefined);
  partial.input(typed);
  return readPhone(typed, country) ?? partial.getNumberValue();
}

/** A phone field as it is stored. Absent and cleared values pass through. */
export function storedPhone(
  typed: string | null | undefined,
  country: string,
  field = 'phone',
): string | null | undefined {
  if (typed === undefined) return undefined;
  if (!typed) return null;
  const number = readPhone(typed, country);
  if (number) return number;
  throw fieldProblem(
    'invalid_phone',
    field,
    both(
      'Enter a whole phone number, with + and the country code if it is abroad.',
      'Saisissez un numéro complet, avec + et l’indicatif s’il est à l’étranger.',
    ),
  );
}

export function displayPhone(number: string, country: string): string {
  const parsed = parsePhoneNumberFromString(number);
  if (!parsed) return number;
  const national = parsed.formatNational();
  return readPhone(national, country) === parsed.number ? national : parsed.formatInternational();
}
