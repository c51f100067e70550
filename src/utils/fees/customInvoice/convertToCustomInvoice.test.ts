import fc from 'fast-check';
import * as v from 'valibot';
import { CALCULATION_ARBITRARIES } from '../../../../test/fixtures/calculationArbitraries';
import { calculateReport, type CalculationOf } from '../calculation';
import { civilCalculationSchema } from '../civil/civilInput';
import { criminalCalculationSchema } from '../criminal/criminalInput';
import { convertToCustomInvoice } from './convertToCustomInvoice';
import { customInvoiceCalculationSchema } from './customInvoiceInput';

type Original = CalculationOf<'simple' | 'civil' | 'criminal'>;

function listOwnInvoices(calculation: Original) {
  return calculateReport(calculation)
    .stages.flatMap(stage => stage.invoices)
    .filter(invoice => invoice.party === 'own')
    .flatMap(invoice => (invoice.legalAid ? [invoice, invoice.legalAid.treasuryInvoice] : invoice));
}

test.each(['simple', 'civil', 'criminal'] as const)(
  'the copy of any own %s invoice is valid and has the same total',
  kind => {
    fc.assert(
      fc.property<[Original]>(CALCULATION_ARBITRARIES[kind], calculation => {
        for (const invoice of listOwnInvoices(calculation)) {
          const copy = v.parse(customInvoiceCalculationSchema, {
            kind: 'customInvoice',
            lawVersion: invoice.lawVersion,
            vatRate: calculation.vatRate,
            input: convertToCustomInvoice(invoice),
          });
          expect(calculateReport(copy).totalCents).toBe(invoice.totalCents);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);

test('the copy joins trial days of equal amount', () => {
  const stage = {
    level: 'appeal',
    hearingDayCount: 3,
    hearingDayFeesCents: [20_000, 30_000, 20_000],
  };
  const calculation = v.parse(criminalCalculationSchema, {
    kind: 'criminal',
    lawVersion: '2025-06-01',
    input: { procedureType: 'criminal', hasBasicFee: false, stages: [stage] },
  });
  expect(listOwnInvoices(calculation).map(convertToCustomInvoice)[0]?.items).toMatchObject([
    { code: '4124' },
    { code: '4126', amountCents: 20_000, quantity: 2 },
    { code: '4126', amountCents: 30_000, quantity: 1 },
  ]);
});

describe('the copy of a settlement with an additional value', () => {
  const calculation = v.parse(civilCalculationSchema, {
    kind: 'civil',
    lawVersion: '2025-06-01',
    input: {
      disputeValueCents: 1_000_000,
      own: { clientCount: 3 },
      outOfCourt: {},
      instances: [{ level: 'first', ending: 'settlement', extraSettlementValueCents: 500_000 }],
    },
  });
  const copy = listOwnInvoices(calculation).map(convertToCustomInvoice)[1];

  test('keeps the client count', () => {
    expect(copy?.clientCount).toBe(3);
  });

  test('keeps each value and rate', () => {
    expect(copy?.items).toMatchObject([
      { code: '3100', valueCents: 1_000_000, rate: 1.3, hasClientIncrease: true },
      { code: '3101', valueCents: 500_000, rate: 0.8, hasClientIncrease: true },
      { code: '3104', valueCents: 1_500_000, rate: 1.2, hasClientIncrease: false },
      { code: '1003' },
      { code: '1000' },
    ]);
  });

  test('keeps the credit as a rate', () => {
    expect(copy?.credits).toMatchObject([
      { kind: 'rate', itemIndex: 0, code: '2300', rate: 0.75, valueCents: 1_000_000 },
    ]);
  });

  test('keeps both caps', () => {
    expect(copy?.caps).toEqual([{ itemIndexes: [0, 1] }, { itemIndexes: [3, 4] }]);
  });
});
