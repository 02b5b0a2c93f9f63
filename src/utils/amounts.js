const CURRENCY_PATTERN = /^\s*(€|euro?)|(€|euro?)\s*$/gi;
// `1.234` is a thousand in Dutch and a fraction in English; `1,234` is the reverse.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Captures the euros, their group separator, and the decimals. A dash means no cents: `12,-`.
const AMOUNT_PATTERN =
  /^(\d*|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*(?!\2))(?:[.,](?:(\d{1,2})|[-–]{0,2}))?$/;

const removeCurrency = text => text.replace(CURRENCY_PATTERN, '').trim();

export const isAmbiguousAmount = text =>
  AMBIGUOUS_PATTERN.test(removeCurrency(text));

/** Parses a Dutch or English amount. Returns null when `text` is not one, or is ambiguous. */
export function parseAmountCents(text) {
  const match = removeCurrency(text).match(AMOUNT_PATTERN);
  if (!match || !/\d/.test(text) || isAmbiguousAmount(text)) {
    return null;
  }
  const [, euros, , decimals = ''] = match;
  return Number(euros.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}
