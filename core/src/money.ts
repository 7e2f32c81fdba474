/** Amounts are whole numbers of a currency's smallest unit, called cents throughout. */

/** The currencies of the countries where Square takes payments, with their decimal places. */
const decimals = { USD: 2, CAD: 2, AUD: 2, GBP: 2, EUR: 2, JPY: 0 };

export type Currency = keyof typeof decimals;
export const currencies = Object.keys(decimals) as Currency[];

export const formatMoney = (cents: number, currency: Currency) =>
  (cents / 10 ** decimals[currency]).toLocaleString('en-US', { style: 'currency', currency });

/** As it stands in a form's field: "49.00". */
export const moneyInput = (cents: number, currency: Currency) =>
  (cents / 10 ** decimals[currency]).toFixed(decimals[currency]);

/** Reads "49", "$1,249.50" or "49,50" exactly. Null for anything else. */
export function parseMoney(text: string, currency: Currency) {
  const symbol = formatMoney(0, currency).replace(/[\d.]/g, '');
  const bare = text.toUpperCase().replace(currency, '').replace(symbol, '').trim();
  const [, whole, fraction = ''] =
    /^([1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{1,2}))?$/.exec(bare) ??
    /^(\d{1,9})(?:[.,](\d{1,2}))?$/.exec(bare) ??
    [];
  if (whole === undefined || fraction.length > decimals[currency]) return null;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(decimals[currency], '0'));
}
