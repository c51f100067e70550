/** Constructing a formatter is slow on Hermes, so each one is created once, at its first use. */
function createFormat(options: Intl.NumberFormatOptions): (value: number) => string {
  let numberFormat: Intl.NumberFormat | undefined;
  return value => (numberFormat ??= new Intl.NumberFormat('de-DE', options)).format(value);
}

const formatTwoDecimals = createFormat({ minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** `1,0`, `1,3` or `0,65` for a decimal rate. */
export const formatFeeRate = createFormat({ minimumFractionDigits: 1, maximumFractionDigits: 3 });

/** `1.200` or `7,5`. */
export const formatNumber = createFormat({ maximumFractionDigits: 3 });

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
  return `${sign}${formatTwoDecimals(Math.abs(cents) / 100)}${NO_BREAK_SPACE}€`;
}

/** An amount as a field shows it: `12.500` or `1.234,50`. */
export function formatAmountText(cents: number): string {
  return cents % 100 === 0 ? formatNumber(cents / 100) : formatTwoDecimals(cents / 100);
}

/** `12.500 €`: omits the decimals of a whole amount. */
export function formatCompactCents(cents: number): string {
  return `${formatAmountText(cents)}${NO_BREAK_SPACE}€`;
}

/** `1,3` for 1300. */
export function formatRate(rateThousandths: number): string {
  return formatFeeRate(rateThousandths / 1000);
}

/** `19 %` for 19. */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}${NO_BREAK_SPACE}%`;
}

/** `19 %` for 0.19. */
export function formatVatRate(vatRate: number): string {
  return formatPercent(vatRate * 100);
}
