// Constructing a formatter is slow on Hermes, so each one is created once.
const twoDecimalsFormat = new Intl.NumberFormat('de-DE', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const rateFormat = new Intl.NumberFormat('de-DE', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 3,
});
const numberFormat = new Intl.NumberFormat('de-DE', { maximumFractionDigits: 3 });

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

/** Stands where a result is missing, so that it is never mistaken for 0,00 €. */
export const MISSING_AMOUNT = '–';

/** `1.234,50 €`, or a dash for null. */
export function formatCents(cents: number | null): string {
  if (cents === null) {
    return MISSING_AMOUNT;
  }
  const sign = cents < 0 ? MINUS_SIGN : '';
  return `${sign}${twoDecimalsFormat.format(Math.abs(cents) / 100)}${NO_BREAK_SPACE}€`;
}

/** An amount as a field shows it: `12.500` or `1.234,50`. */
export function formatAmountText(cents: number): string {
  return (cents % 100 === 0 ? numberFormat : twoDecimalsFormat).format(cents / 100);
}

/** `12.500 €`: omits the decimals of a whole amount. */
export function formatCompactCents(cents: number): string {
  return `${formatAmountText(cents)}${NO_BREAK_SPACE}€`;
}

/** `1,0`, `1,3` or `0,65`. */
export function formatRate(rateThousandths: number): string {
  return rateFormat.format(rateThousandths / 1000);
}

/** `1.200` or `7,5`. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `19 %` for 19. */
export function formatPercent(percent: number): string {
  return `${numberFormat.format(percent)}${NO_BREAK_SPACE}%`;
}

/** `19 %` for 0.19. */
export function formatVatRate(vatRate: number): string {
  return formatPercent(vatRate * 100);
}

/** `1,3` for the decimal rate 1.3. */
export function formatFeeRate(feeRate: number): string {
  return rateFormat.format(feeRate);
}
