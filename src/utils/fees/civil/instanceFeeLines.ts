import { getRateThousandths } from '../../law/schedules';
import { type CostLine, sumLineCents } from '../invoice/costLine';
import {
  createCapLine,
  createRateLine,
  createScheduleLine,
  createRatedValue,
  type Tariff,
} from '../invoice/feeLines';
import type { Invoice, Side } from '../invoice/invoice';
import type { CivilInput, InstanceInput } from './civilInput';
import { CODES_BY_BRANCH, type LawyerFeeCodes } from './courtBranches';
import { createInstanceCreditLine } from './lawyerCredits';
import {
  createOperatingLine,
  getExtraValueFee,
  getProceedingsFee,
  getSubstituteFee,
  type LawyerTable,
} from './operatingFees';
import { getExtraValueCents, getHeldHearingCount } from './procedureFacts';

/** VV 1010 requires this many hearings with witnesses or experts. */
export const EXTENSIVE_EVIDENCE_HEARING_COUNT = 3;

/** One lawyer in one matter. `isAttending` is false for a main lawyer who sends a substitute. */
export type Lawyer = { side: Side; role: Invoice['role']; isAttending: boolean };

/** § 15 Abs. 3 RVG: appends a cap if `lines` exceed the fee at the higher rate on both values. */
function appendCapLine(
  lines: CostLine[],
  tariff: Tariff,
  rateThousandths: number,
  valueCents: number,
): void {
  const capLine = createCapLine(
    sumLineCents(lines),
    createRatedValue(tariff, rateThousandths, valueCents),
  );
  if (capLine) {
    lines.push(capLine);
  }
}

/** The proceedings fees. The credit is deducted before the cap (OLG Stuttgart 8 W 527/08). */
function createProceedingsLines(
  input: CivilInput,
  instance: InstanceInput,
  { side, role }: Lawyer,
  table: LawyerTable,
): CostLine[] {
  const mainFee = getProceedingsFee(input, instance, side);
  const fee = role === 'main' ? mainFee : getSubstituteFee(mainFee);
  const line = createOperatingLine(fee, table);
  const creditLine =
    role === 'main' ? createInstanceCreditLine(input, instance, side, { fee, line, table }) : null;
  const lines = creditLine ? [line, creditLine] : [line];

  if (getExtraValueCents(instance) > 0) {
    const mainExtraFee = getExtraValueFee(input, instance, side);
    const extraFee = role === 'main' ? mainExtraFee : getSubstituteFee(mainExtraFee);
    lines.push(createOperatingLine(extraFee, table));
    appendCapLine(
      lines,
      { table, lawVersion: fee.lawVersion },
      fee.rateThousandths + fee.increaseThousandths,
      fee.valueCents + extraFee.valueCents,
    );
  }
  return lines;
}

type HearingFeeKind = 'hearing' | 'defaultHearing';

/** Versäumnisurteil: VV 3105, 3203 and 3211 cover a single hearing that one side misses. */
function getDefaultHearingFeeKind(instance: InstanceInput, side: Side): HearingFeeKind | null {
  if (getHeldHearingCount(instance) > 1) {
    return 'hearing';
  }
  if (side === instance.defaultingParty) {
    return null;
  }
  const isRespondentDefault =
    instance.level !== 'first' && instance.defaultingParty !== instance.appellant;
  return isRespondentDefault ? 'hearing' : 'defaultHearing';
}

/** Terminsgebühr (Vorbem. 3 Abs. 3, Anm. 1 to VV 3104); null if none arises. */
function getHearingFeeKind(instance: InstanceInput, side: Side): HearingFeeKind | null {
  if (instance.hasSettlementConference) {
    return 'hearing';
  }
  switch (instance.ending) {
    case 'judgment':
    case 'acknowledgment':
    case 'settlement':
      return 'hearing';
    case 'default':
      return getDefaultHearingFeeKind(instance, side);
    case 'withdrawal':
    case 'disposal':
    case 'rejectionOrder':
      return getHeldHearingCount(instance) > 0 ? 'hearing' : null;
  }
}

function createHearingLine(
  instance: InstanceInput,
  { side, role }: Lawyer,
  codes: LawyerFeeCodes,
  tariff: Tariff,
): CostLine | null {
  const kind = getHearingFeeKind(instance, side);
  if (!kind) {
    return null;
  }
  const valueCents = instance.disputeValueCents + getExtraValueCents(instance);
  if (role === 'substitute') {
    const rateThousandths = getRateThousandths('VV', codes[kind], tariff.lawVersion);
    return createRateLine('substituteHearingFee', '3402', tariff, rateThousandths, valueCents);
  }
  const type = kind === 'hearing' ? 'hearingFee' : 'defaultHearingFee';
  return createScheduleLine(type, codes[kind], tariff, valueCents);
}

/** Einigungsgebühr: VV 1003 or 1004 on the pending claims, VV 1000 on the additional value. */
function createSettlementLines(
  instance: InstanceInput,
  codes: LawyerFeeCodes,
  tariff: Tariff,
): CostLine[] {
  const { settledValueCents, extraSettlementValueCents } = instance;
  const lines = [createScheduleLine('settlementFee', codes.settlement, tariff, settledValueCents)];
  if (extraSettlementValueCents > 0) {
    lines.push(
      createScheduleLine('extraValueSettlementFee', '1000', tariff, extraSettlementValueCents),
    );
    appendCapLine(
      lines,
      tariff,
      getRateThousandths('VV', '1000', tariff.lawVersion),
      settledValueCents + extraSettlementValueCents,
    );
  }
  return lines;
}

/** The fees of one lawyer in one instance, with their credit and caps. */
export function createInstanceFeeLines(
  input: CivilInput,
  instance: InstanceInput,
  lawyer: Lawyer,
  table: LawyerTable,
): CostLine[] {
  const lines = createProceedingsLines(input, instance, lawyer, table);
  if (!lawyer.isAttending) {
    return lines;
  }
  const codes = CODES_BY_BRANCH[input.courtBranch].lawyer[instance.level];
  const tariff = { table, lawVersion: instance.lawVersions[lawyer.side] };
  const hearingLine = createHearingLine(instance, lawyer, codes, tariff);
  if (hearingLine) {
    lines.push(hearingLine);
  }
  if (
    instance.hasExtensiveEvidence &&
    getHeldHearingCount(instance) >= EXTENSIVE_EVIDENCE_HEARING_COUNT
  ) {
    lines.push(
      createScheduleLine('extensiveEvidenceFee', '1010', tariff, instance.disputeValueCents),
    );
  }
  if (instance.ending === 'settlement') {
    lines.push(...createSettlementLines(instance, codes, tariff));
  }
  return lines;
}
