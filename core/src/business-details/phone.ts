import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import type { Finding } from './words';

const region = (country: string | null) =>
  country && isSupportedCountry(country) ? country : undefined;

const MAX_RUNS = 1000;
const keypad = '22233344455566677778889999';

/** Turns the letters of a number such as 1-800-FLOWERS into the keys that dial them. */
const dialled = (phone: string) =>
  phone.replace(/(?<=\d[-. )]{0,2})(?!EXT|X\b|X\d)[A-Z][A-Z-]{2,}\b/g, (letters) =>
    letters.replace(/[A-Z]/g, (letter) => keypad.charAt(letter.charCodeAt(0) - 65)),
  );

/** The number in E.164 form, without an extension. Null for text that is no phone number. */
export function phoneKey(phone: string, country: string | null): string | null {
  const plain = phone
    .replace(/[·•∙]/g, ' ')
    .replace(/\b(poste|option|opt)\b/i, 'ext')
    .replace(/^00 ?(?=1\D?[2-9]\d\d\D)/, '+');
  const parsed = parsePhoneNumberFromString(dialled(plain), region(country));
  return parsed?.isPossible() ? parsed.number : null;
}

export function samePhone(one: string, other: string, country: string | null): boolean {
  const key = (phone: string) => phoneKey(phone, country) ?? phone.replace(/\D/g, '');
  return key(one) !== '' && key(one) === key(other);
}

/** Every phone number in a text, as it is written there. */
export function phonesIn(text: string, country: string | null): string[] {
  // The library is slow on long text, so it sees only the runs that could hold a number.
  const runs = text.match(/[+(]{0,2}\d[\d \u00a0().\u2010-\u2015/-]{6,60}\d/g) ?? [];
  return [...new Set(runs)]
    .slice(0, MAX_RUNS)
    .flatMap((run) =>
      findPhoneNumbersInText(run, region(country)).map(({ startsAt, endsAt }) =>
        run.slice(startsAt, endsAt),
      ),
    );
}

/** This number if it is among the candidates, else the first of them. */
export function findPhone(
  candidates: string[],
  phone: string,
  country: string | null,
): Finding | null {
  const same = candidates.find((candidate) => samePhone(candidate, phone, country));
  const value = same ?? candidates[0];
  return value === undefined ? null : { value: value.slice(0, 60), same: same !== undefined };
}
