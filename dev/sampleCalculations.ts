import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import * as v from 'valibot';
import type { KeyValueStorage } from '../src/utils/device/services';
import { calculateTotalCents, calculationSchema } from '../src/utils/fees/calculation';
import {
  createCalculationRepository,
  type SavedCalculation,
} from '../src/utils/storage/savedCalculations';

type CalculationInput = v.InferInput<typeof calculationSchema>;

type Sample = {
  id: string;
  title: string;
  ageDays: number;
  valueCents: number;
  createCalculation(valueCents: number): CalculationInput;
  /** Added to the stored total, as if an earlier release had calculated another one. */
  totalOffsetCents?: number;
};

const OPTIONS = { lawVersion: '2025-06-01', vatRate: 0.19 } as const;
const GENERATED_INTERVAL_MINUTES = 400;

const SAMPLES: Sample[] = [
  {
    id: 'sample-civil',
    title: 'Werklohn 14/27',
    ageDays: 0,
    valueCents: 1_250_000,
    createCalculation: disputeValueCents => ({
      kind: 'civil',
      ...OPTIONS,
      input: {
        disputeValueCents,
        outOfCourt: {},
        instances: [{ level: 'first', ending: 'judgment' }],
      },
    }),
  },
  {
    id: 'sample-settlement-check',
    title: 'Angebot im Termin',
    ageDays: 0,
    valueCents: 1_250_000,
    createCalculation: disputeValueCents => ({
      kind: 'settlementCheck',
      ...OPTIONS,
      input: {
        civil: { disputeValueCents, instances: [{ level: 'first', ending: 'judgment' }] },
        winProbabilityPercent: 60,
        settlementCostRule: { kind: 'quota', plaintiffQuota: { numerator: 1, denominator: 2 } },
        offerCents: 900_000,
      },
    }),
  },
  {
    id: 'sample-labour-court',
    title: 'Kündigungsschutz 9/27',
    ageDays: 1,
    valueCents: 1_140_000,
    createCalculation: disputeValueCents => ({
      kind: 'civil',
      ...OPTIONS,
      input: {
        disputeValueCents,
        courtBranch: 'labour',
        instances: [{ level: 'first', ending: 'settlement', extraSettlementValueCents: 380_000 }],
      },
    }),
  },
  {
    id: 'sample-simple',
    title: 'Erstanfrage Miete',
    ageDays: 20,
    valueCents: 500_000,
    createCalculation: disputeValueCents => ({
      kind: 'simple',
      ...OPTIONS,
      input: { disputeValueCents, feeRate: 1.3 },
    }),
  },
  {
    id: 'sample-criminal',
    title: 'Strafbefehl 203/26',
    ageDays: 24,
    valueCents: 200_000,
    createCalculation: confiscationValueCents => ({
      kind: 'criminal',
      ...OPTIONS,
      input: {
        procedureType: 'criminal',
        court: 'localCourt',
        confiscationValueCents,
        stages: [{ level: 'first', hearingDayCount: 1, hasConfiscationFee: true }],
      },
    }),
  },
  {
    id: 'sample-custom-invoice',
    title: 'Verkehrsunfall 188/26',
    ageDays: 33,
    valueCents: 840_000,
    createCalculation: valueCents => ({
      kind: 'customInvoice',
      ...OPTIONS,
      input: {
        items: [
          { code: '2300', valueCents, rate: 1.3 },
          { code: '1000', valueCents },
        ],
        credits: [],
        caps: [],
        disbursements: [],
        advances: [{ amountCents: 50_000 }],
      },
    }),
  },
  {
    id: 'sample-appeal',
    title: 'Räumung Gewerbe, Berufung 151/26',
    ageDays: 55,
    valueCents: 4_800_000,
    createCalculation: disputeValueCents => ({
      kind: 'civil',
      ...OPTIONS,
      input: {
        disputeValueCents,
        instances: [
          { level: 'first', ending: 'judgment' },
          { level: 'appeal', ending: 'settlement' },
        ],
      },
    }),
  },
  {
    id: 'sample-changed-total',
    title: 'Darlehen 77/24',
    ageDays: 62,
    valueCents: 2_000_000,
    totalOffsetCents: -2_380,
    createCalculation: disputeValueCents => ({
      kind: 'civil',
      ...OPTIONS,
      lawVersion: '2021-01-01',
      input: { disputeValueCents, instances: [{ level: 'first', ending: 'default' }] },
    }),
  },
];

function createRecord(sample: Sample, date: Date): SavedCalculation {
  const calculation = v.parse(calculationSchema, sample.createCalculation(sample.valueCents));
  return {
    id: sample.id,
    title: sample.title,
    createdAt: date.toISOString(),
    updatedAt: date.toISOString(),
    totalCents: calculateTotalCents(calculation) + (sample.totalOffsetCents ?? 0),
    calculation,
  };
}

/** Cycles through the samples; each record has its own file number, value and date. */
function generateRecords(now: Date, count: number): SavedCalculation[] {
  return Array.from({ length: count }, (_, index) => {
    const sample = SAMPLES[index % SAMPLES.length] as Sample;
    const date = subMinutes(now, index * GENERATED_INTERVAL_MINUTES);
    const subject = sample.title.replace(/ \d+\/\d+$/, '');
    const variant = {
      ...sample,
      id: `generated-${index}`,
      title: `${subject} ${index + 1}/${date.getFullYear() % 100}`,
      valueCents: sample.valueCents + index * 7_300,
    };
    return createRecord(variant, date);
  });
}

/** Writes the eight samples, or `count` variations of them. Repeating a call adds no record. */
export async function writeSampleCalculations(
  storage: KeyValueStorage,
  now: Date,
  count?: number,
): Promise<void> {
  const records =
    count === undefined
      ? SAMPLES.map((sample, index) =>
          createRecord(sample, new Date(subDays(now, sample.ageDays).getTime() - index)),
        )
      : generateRecords(now, count);
  await Promise.all(records.map(createCalculationRepository(storage).save));
}
