import { type CostLine, createEnteredLine } from './costLine';
import { buildReport, buildStage } from './costReport';
import { createCreditLine } from './feeLines';
import { attachTreasuryInvoice, buildCourtInvoice, buildLawyerInvoice } from './invoice';

function buildInvoice(feeLines: CostLine[], expenseLines?: CostLine[], vatFreeLines?: CostLine[]) {
  return buildLawyerInvoice({
    party: 'own',
    role: 'main',
    payer: 'client',
    lawVersion: '2025-06-01',
    vatRate: 0.19,
    feeLines,
    expenseLines,
    vatFreeLines,
  });
}

const FEE_LINE = createEnteredLine('valueFee', 6695);
const HIGH_FEE_LINE = createEnteredLine('valueFee', 100_000);
const CREDIT_LINE = createCreditLine(
  { type: 'feeCredit', code: '2300', provision: '', rated: null, amountCents: 3348 },
  FEE_LINE,
);

test.each([
  ['is 20 % of the fees', [FEE_LINE], 1339],
  ['ignores a credit', [FEE_LINE, CREDIT_LINE], 1339],
  ['follows a cap', [FEE_LINE, createEnteredLine('feeCap', -695)], 1200],
  ['is at most 20.00', [HIGH_FEE_LINE], 2000],
])('VV 7002 %s', (_title, feeLines, expectedCents) => {
  const line = buildInvoice(feeLines).lines.find(({ type }) => type === 'expenseAllowance');

  expect(line?.amountCents).toBe(expectedCents);
});

test('VAT covers fees and expenses but not the lines after it', () => {
  const invoice = buildInvoice(
    [HIGH_FEE_LINE],
    [createEnteredLine('disbursement', 8000)],
    [createEnteredLine('vatFreeDisbursement', 5000)],
  );

  expect(invoice).toMatchObject({ netCents: 115_000, vatCents: 20_900, totalCents: 135_900 });
});

test('the legal aid difference is at least 0', () => {
  const invoice = attachTreasuryInvoice(buildInvoice([FEE_LINE]), buildInvoice([HIGH_FEE_LINE]));

  expect(invoice.legalAid?.differenceCents).toBe(0);
});

test('a report counts the § 13 invoice and the court, but not the treasury invoice', () => {
  const invoices = [
    attachTreasuryInvoice(buildInvoice([HIGH_FEE_LINE]), buildInvoice([FEE_LINE])),
    buildCourtInvoice([createEnteredLine('courtFee', 84_900)], '2025-06-01'),
  ];

  expect(buildReport([buildStage('instance0', 'first', invoices)])).toMatchObject({
    partyCents: { own: 121_380, opponent: 0, court: 84_900 },
    vatCents: 19_380,
    totalCents: 206_280,
  });
});
