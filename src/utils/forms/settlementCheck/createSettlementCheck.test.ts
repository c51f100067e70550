import { parseCivilCalculation } from '../../../../test/fixtures/civilCalculations';
import { createSettlementCheck } from './createSettlementCheck';

const FIRST = { level: 'first', ending: 'judgment' };

test('the claim is the value of the last instance', () => {
  const appeal = { level: 'appeal', ending: 'judgment', disputeValueCents: 200_000 };
  const civil = parseCivilCalculation({ instances: [FIRST, appeal] });
  expect(createSettlementCheck(civil)?.input.claimCents).toBe(200_000);
});

test('an opponent who defaulted without a lawyer is represented in the check', () => {
  const civil = parseCivilCalculation({
    opponent: { hasLawyer: false },
    instances: [{ ...FIRST, ending: 'default' }],
  });
  expect(createSettlementCheck(civil)?.input.civil.opponent.hasLawyer).toBe(true);
});
