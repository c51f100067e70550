import fc from 'fast-check';
import * as v from 'valibot';
import {
  civilCalculationArbitrary,
  parseCivilCalculation,
  PROPERTY_OPTIONS,
} from '../../../../test/fixtures/civilCalculations';
import { getFullFeeCents } from '../../law/feeTables';
import { sumBy } from '../../money/arithmetic';
import { MAXIMUM_VALUE_CENTS } from '../inputSchemas';
import { type CostLine, type LineType, sumLineCents } from '../invoice/costLine';
import type { CostReport } from '../invoice/costReport';
import type { Party } from '../invoice/invoice';
import { calculateCivilCosts } from './calculateCivilCosts';
import { type CivilCalculation, civilCalculationSchema } from './civilInput';

// Amounts follow from the 2025 tables: on 10,000 € the 1.0 fee is 652.00 (RVG) and 283.00 (GKG).

const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };

function calculateReport(input: object) {
  const calculation = parseCivilCalculation(input);
  return calculateCivilCosts(calculation.input, calculation);
}

/** The lines of the last stage, without VV 7002 and VAT. */
function listLines(input: object, party: Party) {
  const invoice = calculateReport(input)
    .stages.at(-1)
    ?.invoices.find(candidate => candidate.party === party);
  return (
    invoice?.lines.filter(line => line.type !== 'expenseAllowance' && line.type !== 'vat') ?? []
  );
}

function listCodes(instance: object, party: Party) {
  return listLines({ instances: [instance] }, party).map(line => line.code);
}

describe('lawyer fees', () => {
  test.each([
    [
      'a written settlement',
      { ...FIRST, ending: 'settlement', hearingCount: 0 },
      ['3100', '3104', '1003'],
    ],
    ['its own default', { ...FIRST, ending: 'default', defaultingParty: 'own' }, ['3100']],
    [
      'its own default after a conference',
      { ...FIRST, ending: 'default', defaultingParty: 'own', hasSettlementConference: true },
      ['3100', '3104'],
    ],
    [
      'a rejection order despite a hearing count',
      { ...APPEAL, ending: 'rejectionOrder', hearingCount: 3, hasExtensiveEvidence: true },
      ['3200'],
    ],
    [
      'a rejection order after a conference',
      { ...APPEAL, ending: 'rejectionOrder', hasSettlementConference: true },
      ['3200', '3202'],
    ],
    [
      'a withdrawal before the grounds despite a hearing count',
      { ...APPEAL, ending: 'withdrawal', isTerminatedBeforeGrounds: true },
      ['3201'],
    ],
    [
      'a settlement before the grounds despite three hearings',
      {
        ...APPEAL,
        ending: 'settlement',
        isTerminatedBeforeGrounds: true,
        hearingCount: 3,
        hasExtensiveEvidence: true,
      },
      ['3200', '3202', '1004'],
    ],
    [
      'a default before the grounds despite two hearings',
      { ...APPEAL, ending: 'default', isTerminatedBeforeGrounds: true, hearingCount: 2 },
      ['3200', '3203'],
    ],
    [
      'extensive evidence in two hearings',
      { ...FIRST, hearingCount: 2, hasExtensiveEvidence: true },
      ['3100', '3104'],
    ],
    ['four hearings without extensive evidence', { ...FIRST, hearingCount: 4 }, ['3100', '3104']],
    [
      'a judgment with fields of other endings',
      { ...APPEAL, isTerminatedBeforeGrounds: true, extraSettlementValueCents: 500_000 },
      ['3200', '3202'],
    ],
  ])('the own lawyer on %s', (_title, instance, expectedCodes) => {
    expect(listCodes(instance, 'own')).toEqual(expectedCodes);
  });

  test('each cap follows the pair of fees that it limits', () => {
    const instances = [{ ...FIRST, ending: 'settlement', extraSettlementValueCents: 500_000 }];

    expect(listLines({ instances }, 'own').map(line => [line.type, line.amountCents])).toEqual([
      ['proceedingsFee', 84_760],
      ['extraValueProceedingsFee', 28_360],
      ['feeCap', -14_060],
      ['hearingFee', 91_440],
      ['settlementFee', 65_200],
      ['extraValueSettlementFee', 53_175],
      ['feeCap', -4075],
    ]);
  });

  test('three clients raise the proceedings fee to 1.9', () => {
    expect(listLines({ own: { clientCount: 3 } }, 'own')[0]?.basis).toMatchObject({
      rated: { rateThousandths: 1900 },
      increaseThousandths: 600,
    });
  });

  test.each([
    ['is not credited', { outOfCourt: { isCredited: false } }, 'own'],
    ['belongs to the other side', { outOfCourt: {} }, 'opponent'],
    ['was credited in the first instance', { outOfCourt: {}, instances: [FIRST, APPEAL] }, 'own'],
  ] as const)('there is no credit if the business fee %s', (_title, input, party) => {
    expect(listLines(input, party).map(line => line.type)).toEqual([
      'proceedingsFee',
      'hearingFee',
    ]);
  });

  test('a remittal credits the proceedings fee of the latest instance at that level', () => {
    const rerun = { ...FIRST, isRemitted: true };
    const instances = [{ ...FIRST, disputeValueCents: 500_000 }, APPEAL, rerun, APPEAL, rerun];

    expect(listLines({ instances }, 'own')[1]).toMatchObject({
      type: 'remittalCredit',
      amountCents: -84_760,
    });
  });

  test('a side without a lawyer has no invoice', () => {
    const report = calculateReport({
      own: { hasLawyer: false },
      instances: [{ ...FIRST, hasSubstitute: true }],
    });

    expect(report.stages[0]?.invoices.map(invoice => invoice.party)).toEqual(['opponent', 'court']);
  });

  test('legal aid does not cover the out-of-court stage', () => {
    const report = calculateReport({ own: { hasLegalAid: true }, outOfCourt: {} });

    expect(report.stages[0]?.invoices[0]?.legalAid).toBeNull();
  });
});

describe('court fees', () => {
  test.each([
    ['first', 'settlement', '1210'],
    ['first', 'disposal', '1210'],
    ['first', 'withdrawal', '1210'],
    ['first', 'acknowledgment', '1211'],
    ['appeal', 'withdrawal', '1222'],
    ['appeal', 'disposal', '1220'],
  ])('with a contested cost decision, %s ending by %s costs KV %s', (level, ending, code) => {
    expect(listCodes({ level, ending, hasContestedCostDecision: true }, 'court')).toEqual([code]);
  });

  test('a rerun shows a line of 0 that names the value already charged', () => {
    const instances = [FIRST, APPEAL, { ...FIRST, isRemitted: true }];

    expect(listLines({ instances }, 'court')).toMatchObject([
      { type: 'rerunCourtFee', amountCents: 0, basis: { chargedValueCents: 1_000_000 } },
    ]);
  });

  test('a lapsed labour court fee names its provision', () => {
    const input = { courtBranch: 'labour', instances: [{ ...FIRST, ending: 'settlement' }] };

    expect(listLines(input, 'court')).toMatchObject([
      { code: '8210', basis: { kind: 'lapsed', provision: 'Vorbem.\u00A08 KV GKG' } },
    ]);
  });
});

test.each([
  [{ outOfCourt: { businessFeeRate: 1.3 }, own: { clientCount: 2 } }, []],
  [{ outOfCourt: { businessFeeRate: 1.4 } }, ['businessFeeAboveThreshold']],
  [{ opponent: { hasLegalAid: true } }, ['legalAidTotalAtRegularFees']],
  [{ instances: [{ ...FIRST, hasSubstitute: true }] }, ['recoveryMayBeLimited']],
  [{ instances: [{ ...FIRST, travel: { absenceHours: 2 } }] }, ['recoveryMayBeLimited']],
])('the notes of %j are %j', (input, expectedNotes) => {
  expect(calculateReport(input).notes).toEqual(expectedNotes);
});

describe('for any valid case', () => {
  function assertProperty(check: (report: CostReport, calculation: CivilCalculation) => void) {
    fc.assert(
      fc.property(civilCalculationArbitrary, calculation =>
        check(calculateCivilCosts(calculation.input, calculation), calculation),
      ),
      PROPERTY_OPTIONS,
    );
  }

  function listInvoices(report: CostReport) {
    return report.stages
      .flatMap(stage => stage.invoices)
      .flatMap(invoice =>
        invoice.legalAid ? [invoice, invoice.legalAid.treasuryInvoice] : [invoice],
      );
  }

  /** The fee at the highest rate on the summed value, for the rate lines among `lines`. */
  function calculateCapCents(lines: CostLine[]) {
    const values = lines.flatMap(({ basis }) => (basis.kind === 'rate' ? [basis.rated] : []));
    const valueCents = Math.min(
      sumBy(values, rated => rated.baseValueCents),
      MAXIMUM_VALUE_CENTS,
    );
    const feesCents = values.map(({ table, lawVersion, rateThousandths }) =>
      Math.round((getFullFeeCents(table, lawVersion, valueCents) * rateThousandths) / 1000),
    );
    return Math.max(...feesCents, 1500);
  }

  test('the lines sum to the total of the report', () => {
    assertProperty(report => {
      const lines = report.stages
        .flatMap(stage => stage.invoices)
        .flatMap(invoice => invoice.lines);

      expect(sumLineCents(lines)).toBe(report.totalCents);
    });
  });

  test('the lines sum to the total of their invoice', () => {
    assertProperty(report => {
      expect(
        listInvoices(report).filter(invoice => sumLineCents(invoice.lines) !== invoice.totalCents),
      ).toEqual([]);
    });
  });

  test('every amount is an integer', () => {
    assertProperty(report => {
      const lines = listInvoices(report).flatMap(invoice => invoice.lines);

      expect(lines.filter(line => !Number.isSafeInteger(line.amountCents))).toEqual([]);
    });
  });

  test('no invoice is negative', () => {
    assertProperty(report => {
      expect(listInvoices(report).filter(invoice => invoice.totalCents < 0)).toEqual([]);
    });
  });

  test.each<[string, LineType[]]>([
    [
      'proceedings',
      [
        'proceedingsFee',
        'substituteProceedingsFee',
        'extraValueProceedingsFee',
        'businessFeeCredit',
        'paymentOrderCredit',
        'remittalCredit',
      ],
    ],
    ['settlement', ['settlementFee', 'extraValueSettlementFee']],
  ])('the %s fees stay within § 15 Abs. 3 RVG', (_title, types) => {
    assertProperty(report => {
      const excessiveInvoices = listInvoices(report).filter(({ party, lines }) => {
        const isInGroup = (line?: CostLine) => line !== undefined && types.includes(line.type);
        const group = lines.filter((line, index) =>
          isInGroup(line.type === 'feeCap' ? lines[index - 1] : line),
        );
        return party !== 'court' && sumLineCents(group) > calculateCapCents(group);
      });

      expect(excessiveInvoices).toEqual([]);
    });
  });

  test('the schema returns a stored calculation unchanged', () => {
    assertProperty((_report, calculation) => {
      expect(v.parse(civilCalculationSchema, JSON.parse(JSON.stringify(calculation)))).toEqual(
        calculation,
      );
    });
  });
});
