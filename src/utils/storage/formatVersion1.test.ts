import type * as v from 'valibot';
import { createMemoryStorage } from '../../../dev/storage.fake';
import civil from '../../../test/fixtures/storage/v1/civil.json';
import criminal from '../../../test/fixtures/storage/v1/criminal.json';
import customInvoice from '../../../test/fixtures/storage/v1/customInvoice.json';
import drafts from '../../../test/fixtures/storage/v1/drafts.json';
import entitlement from '../../../test/fixtures/storage/v1/entitlement.json';
import settings from '../../../test/fixtures/storage/v1/settings.json';
import settlementCheck from '../../../test/fixtures/storage/v1/settlementCheck.json';
import simple from '../../../test/fixtures/storage/v1/simple.json';
import { entitlementRecordSchema } from '../billing/entitlement';
import { type CalculationKind, calculateTotalCents } from '../fees/calculation';
import { FORM_DEFINITIONS } from '../forms/formDefinitions';
import { type Drafts, draftsSchema } from './drafts';
import { decodeRecord } from './recordCodec';
import { createCalculationRepository } from './savedCalculations';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

// The fixtures stand for what users have on their phones: change the code, never a fixture.

const CALCULATION_FIXTURES = { simple, civil, criminal, settlementCheck, customInvoice };
const KINDS = Object.keys(CALCULATION_FIXTURES) as CalculationKind[];

function decodeFixture<Value>(fixture: object, schema: v.GenericSchema<unknown, Value>) {
  const result = decodeRecord(JSON.stringify(fixture), schema);
  if (result.problem !== null) {
    throw new Error(`Decoding the fixture reported problem "${result.problem}"`);
  }
  return result.value;
}

function loadCalculation(kind: CalculationKind) {
  const text = JSON.stringify(CALCULATION_FIXTURES[kind]);
  const storage = createMemoryStorage({ [`calculation:${kind}`]: text });
  return createCalculationRepository(storage).load(kind);
}

function parseDraft<Kind extends CalculationKind>(kind: Kind, draft: Drafts[Kind]) {
  return FORM_DEFINITIONS[kind].parseForm(draft.form, {
    lawVersion: draft.lawVersion ?? '2025-06-01',
    vatRate: draft.vatRate ?? DEFAULT_SETTINGS.vatRate,
  });
}

test('the settings load completely', () => {
  expect(decodeFixture(settings, settingsSchema)).toMatchObject(settings.data);
});

test('the entitlement loads completely', () => {
  expect(decodeFixture(entitlement, entitlementRecordSchema)).toMatchObject(entitlement.data);
});

test('the drafts load completely', () => {
  expect(decodeFixture(drafts, draftsSchema)).toMatchObject(drafts.data);
});

describe.each(KINDS)('%s', kind => {
  const { data } = CALCULATION_FIXTURES[kind];

  test('the saved calculation loads completely', async () => {
    expect(await loadCalculation(kind)).toMatchObject(data);
  });

  test('the saved calculation recalculates to its stored total', async () => {
    const record = await loadCalculation(kind);
    expect(record && calculateTotalCents(record.calculation)).toBe(data.totalCents);
  });

  test('the draft gives the total of the saved calculation', () => {
    const { calculation } = parseDraft(kind, decodeFixture(drafts, draftsSchema)[kind]);
    expect(calculation && calculateTotalCents(calculation)).toBe(data.totalCents);
  });
});
