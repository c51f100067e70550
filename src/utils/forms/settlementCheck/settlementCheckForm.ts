import * as v from 'valibot';
import { civilFormSchema, INITIAL_CIVIL_FORM } from '../civil/civilForm';

export const DEFAULT_WIN_PROBABILITY_PERCENT = 50;

export const settlementCheckFormSchema = v.object({
  civil: civilFormSchema,
  offer: v.string(),
  /** Empty stands for the value in dispute. */
  claim: v.string(),
  winProbability: v.string(),
  /** The client's share as a percentage, or as a fraction such as 2/3. */
  ownCostQuota: v.string(),
  /** Takes precedence over `ownCostQuota`. */
  isEachBearingOwnCosts: v.boolean(),
});

export type SettlementCheckForm = v.InferOutput<typeof settlementCheckFormSchema>;

export const INITIAL_SETTLEMENT_CHECK_FORM: SettlementCheckForm = {
  civil: INITIAL_CIVIL_FORM,
  offer: '',
  claim: '',
  winProbability: String(DEFAULT_WIN_PROBABILITY_PERCENT),
  ownCostQuota: '50',
  isEachBearingOwnCosts: false,
};
