import fc from 'fast-check';
import {
  civilCalculationArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../test/fixtures/civilCalculations';
import { findProFeatures } from '../../billing/proFeatures';
import { LATEST_LAW_VERSION } from '../../law/lawVersions';
import { civilFormDefinition } from './civilFormDefinition';

const { createForm, parseForm, removeProOptions } = civilFormDefinition;

/** Parsing a form drops what the wizard cannot enter, so these are the calculations a user can save. */
const enteredCalculationArbitrary = civilCalculationArbitrary.map(calculation => {
  const { lawVersion, vatRate } = calculation;
  return parseForm(createForm(calculation), { lawVersion, vatRate }).calculation;
});

test('reopening a saved calculation gives the same calculation', () => {
  fc.assert(
    fc.property(enteredCalculationArbitrary, calculation => {
      fc.pre(calculation !== null);
      const { lawVersion, vatRate } = calculation;
      expect(parseForm(createForm(calculation), { lawVersion, vatRate }).calculation).toEqual(
        calculation,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('no PRO feature is left after the PRO options are removed', () => {
  fc.assert(
    fc.property(civilCalculationArbitrary, calculation => {
      const form = removeProOptions?.(createForm(calculation)) ?? createForm(calculation);
      const result = parseForm(form, { lawVersion: LATEST_LAW_VERSION, vatRate: 0.19 }).calculation;
      fc.pre(result !== null);
      expect(findProFeatures(result)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
