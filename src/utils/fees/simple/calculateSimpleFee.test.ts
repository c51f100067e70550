import { calculateSimpleFee } from './calculateSimpleFee';

// 2025 tables on 10,000 €: 652.00 (§ 13 RVG), 374.00 (§ 49 RVG), 283.00 (§ 34 GKG).
const INPUT = { disputeValueCents: 1_000_000, feeRate: 1.3, hasLegalAid: false };
const OPTIONS = { lawVersion: '2025-06-01', vatRate: 0.19 } as const;

test('multiplies the 1.0 fee by the rate', () => {
  expect(calculateSimpleFee(INPUT, OPTIONS).feeCents).toBe(84_760);
});

test('adds VV 7002 and VAT in the report', () => {
  expect(calculateSimpleFee(INPUT, OPTIONS).report.totalCents).toBe(103_244);
});

test('gives the 1.0 court fee', () => {
  expect(calculateSimpleFee(INPUT, OPTIONS).fullCourtFeeCents).toBe(28_300);
});

test('has no § 49 fee without legal aid', () => {
  expect(calculateSimpleFee(INPUT, OPTIONS).legalAid).toBeNull();
});

test('sets the § 49 fee and its difference beside the regular fee', () => {
  expect(calculateSimpleFee({ ...INPUT, hasLegalAid: true }, OPTIONS).legalAid).toEqual({
    feeCents: 48_620,
    differenceCents: 36_140,
  });
});
