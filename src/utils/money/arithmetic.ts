/** `cents × numerator / denominator`, rounded half-up. All three are non-negative integers. */
export function multiplyCents(cents: number, numerator: number, denominator: number): number {
  return Math.floor((2 * cents * numerator + denominator) / (2 * denominator));
}

export function applyRate(cents: number, rateThousandths: number): number {
  return multiplyCents(cents, rateThousandths, 1000);
}

/** Converts a decimal fee rate such as 1.3 to the integer 1300. */
export function convertToThousandths(rate: number): number {
  return Math.round(rate * 1000);
}

/** Converts a fraction such as 0.19 to the integer 1900. */
export function convertToBasisPoints(fraction: number): number {
  return Math.round(fraction * 10_000);
}

export function sumBy<Item>(items: readonly Item[], getAmount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getAmount(item), 0);
}
