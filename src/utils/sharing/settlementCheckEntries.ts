import type { TFunction } from 'i18next';
import { PRO_FEATURE_BY_BRANCH } from '../billing/proFeatures';
import type {
  CivilInput,
  InstanceInput,
  OutOfCourtInput,
  PaymentOrderInput,
} from '../fees/civil/civilInput';
import type { Side } from '../fees/invoice/invoice';
import type { SettlementCheckInput } from '../fees/settlementCheck/settlementCheckInput';
import { createOwnCostQuotaText } from '../forms/settlementCheck/ownCostQuota';
import { formatCents, formatCompactCents, formatFeeRate, formatPercent } from '../money/formatting';
import { joinParts } from './lineDescription';
import { getInstanceName } from './reportLabels';

export type Entry = { label: string; value: string };

function describeCostRule(
  { settlementCostRule, civil }: SettlementCheckInput,
  t: TFunction,
): Entry {
  const quota = createOwnCostQuotaText(settlementCostRule, civil.clientRole);
  if (quota === null) {
    return {
      label: t('settlementCheck.costRule'),
      value: t('settlementCheck.eachBearsOwnCostsShort'),
    };
  }
  return {
    label: t('settlementCheck.ownCostQuota'),
    value: quota.includes('/') ? quota : `${quota}\u00A0%`,
  };
}

/** The inputs of the check itself, as text. */
export function listCheckEntries(input: SettlementCheckInput, t: TFunction): Entry[] {
  const { civil, offerCents } = input;
  return [
    { label: t('settlementCheck.role'), value: t(`settlementCheck.roles.${civil.clientRole}`) },
    { label: t('common.disputeValue'), value: formatCents(civil.disputeValueCents) },
    ...(input.claimCents === civil.disputeValueCents
      ? []
      : [{ label: t('settlementCheck.claim'), value: formatCents(input.claimCents) }]),
    ...(offerCents === undefined
      ? []
      : [{ label: t('settlementCheck.offer'), value: formatCents(offerCents) }]),
    {
      label: t('settlementCheck.winProbability'),
      value: formatPercent(input.winProbabilityPercent),
    },
    describeCostRule(input, t),
  ];
}

function describeStageValue(stage: { disputeValueCents: number }, t: TFunction): string {
  return t('settlementCheck.case.value', { value: formatCompactCents(stage.disputeValueCents) });
}

function describeOutOfCourt(outOfCourt: OutOfCourtInput, t: TFunction): Entry {
  const { businessFeeRate, awardedValueCents } = outOfCourt;
  return {
    label: t('report.stage.outOfCourt'),
    value: joinParts([
      describeStageValue(outOfCourt, t),
      t('settlementCheck.case.businessFee', { rate: formatFeeRate(businessFeeRate) }),
      awardedValueCents > 0 &&
        t('settlementCheck.case.awardedValue', { value: formatCompactCents(awardedValueCents) }),
    ]),
  };
}

function describePaymentOrder(paymentOrder: PaymentOrderInput, t: TFunction): Entry {
  return {
    label: t('report.stage.paymentOrder'),
    value: joinParts([
      describeStageValue(paymentOrder, t),
      paymentOrder.hasEnforcementOrder && t('report.line.enforcementOrderFee'),
    ]),
  };
}

/** The check varies the ending of the last instance, so its entered ending is not named. */
function describeInstance(instance: InstanceInput, isLast: boolean, t: TFunction): Entry {
  const { ending, courtOutlaysCents } = instance;
  return {
    label: getInstanceName(instance, t),
    value: joinParts([
      isLast ? t('settlementCheck.case.openEnding') : t(`report.ending.${ending}`),
      describeStageValue(instance, t),
      t('settlementCheck.case.hearings', { count: instance.hearingCount }),
      instance.hasExtensiveEvidence && t('report.line.extensiveEvidenceFee'),
      instance.hasSubstitute && t('pro.feature.substitute'),
      instance.travel && t('pro.feature.travel'),
      courtOutlaysCents > 0 &&
        t('settlementCheck.case.outlays', { amount: formatCompactCents(courtOutlaysCents) }),
    ]),
  };
}

function describeSide(civil: CivilInput, side: Side, t: TFunction): Entry {
  const { hasLawyer, clientCount, hasLegalAid, isInputTaxDeductible } = civil[side];
  return {
    label: t(`settlementCheck.case.side.${side}`),
    value: joinParts([
      t(hasLawyer ? 'settlementCheck.case.withLawyer' : 'settlementCheck.case.withoutLawyer'),
      clientCount > 1 && t('settlementCheck.case.persons', { personCount: clientCount }),
      hasLegalAid && t('pro.feature.legalAid'),
      isInputTaxDeductible && t('pro.feature.inputTaxDeduction'),
    ]),
  };
}

/** A summary of the case that the three scenarios are calculated on. */
export function listCaseEntries(civil: CivilInput, t: TFunction): Entry[] {
  const { courtBranch, outOfCourt, paymentOrder, instances } = civil;
  return [
    ...(courtBranch === 'civil'
      ? []
      : [
          {
            label: t('settlementCheck.case.court'),
            value: t(`pro.feature.${PRO_FEATURE_BY_BRANCH[courtBranch]}`),
          },
        ]),
    ...(outOfCourt ? [describeOutOfCourt(outOfCourt, t)] : []),
    ...(paymentOrder ? [describePaymentOrder(paymentOrder, t)] : []),
    ...instances.map((instance, index) =>
      describeInstance(instance, index === instances.length - 1, t),
    ),
    describeSide(civil, 'own', t),
    describeSide(civil, 'opponent', t),
  ];
}
