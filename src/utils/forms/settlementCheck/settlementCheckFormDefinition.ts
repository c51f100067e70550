import type { CalculationOf } from '../../fees/calculation';
import type { CivilInput } from '../../fees/civil/civilInput';
import { settlementCheckCalculationSchema } from '../../fees/settlementCheck/settlementCheckInput';
import type { LawVersion } from '../../law/lawVersions';
import { changeInstance, type CivilForm } from '../civil/civilForm';
import { createCivilForm } from '../civil/createCivilForm';
import { readCivilInput } from '../civil/readCivilInput';
import { createFieldReader } from '../fieldReader';
import { createAmountText, createFieldText, createOptionalAmountText } from '../fieldText';
import type { FormDefinition } from '../formDefinition';
import { validateForm } from '../formResult';
import { createOwnCostQuotaText, readSettlementCostRule } from './ownCostQuota';
import {
  INITIAL_SETTLEMENT_CHECK_FORM,
  type SettlementCheckForm,
  settlementCheckFormSchema,
} from './settlementCheckForm';

/** The check settles the last instance in full. Its settled value would only reject a lower value in dispute. */
function createCaseForm(civil: CivilInput, lawVersion: LawVersion): CivilForm {
  const form = createCivilForm(civil, lawVersion);
  const instances = changeInstance(form, form.instances.length - 1, { settledValue: '' });
  return { ...form, instances };
}

export const settlementCheckFormDefinition: FormDefinition<
  SettlementCheckForm,
  CalculationOf<'settlementCheck'>
> = {
  schema: settlementCheckFormSchema,
  initialForm: INITIAL_SETTLEMENT_CHECK_FORM,

  parseForm(form, options) {
    const reader = createFieldReader();
    const input = {
      civil: readCivilInput(reader.enter('civil'), form.civil),
      winProbabilityPercent: reader.read('decimal', 'winProbabilityPercent', form.winProbability),
      settlementCostRule: readSettlementCostRule(reader.enter('settlementCostRule'), form),
      offerCents: reader.read('amount', 'offerCents', form.offer),
      claimCents: reader.read('amount', 'claimCents', form.claim),
    };
    return validateForm(
      settlementCheckCalculationSchema,
      { kind: 'settlementCheck', ...options, input },
      reader.errors,
    );
  },

  createForm({ input, lawVersion }) {
    const { civil, offerCents } = input;
    const ownCostQuota = createOwnCostQuotaText(input.settlementCostRule, civil.clientRole);
    return {
      civil: createCaseForm(civil, lawVersion),
      offer: offerCents === undefined ? '' : createAmountText(offerCents),
      claim: createOptionalAmountText(input.claimCents, civil.disputeValueCents),
      winProbability: createFieldText('decimal', input.winProbabilityPercent),
      ownCostQuota: ownCostQuota ?? INITIAL_SETTLEMENT_CHECK_FORM.ownCostQuota,
      isEachBearingOwnCosts: ownCostQuota === null,
    };
  },
};
