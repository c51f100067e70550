import type { LineType } from '../invoice/costLine';
import type { CourtBranch } from './civilInput';
import type { InstanceLevel } from './instanceSequence';

/** The VV codes of one instance. */
export type LawyerFeeCodes = Record<
  'proceedings' | 'reducedProceedings' | 'hearing' | 'defaultHearing' | 'settlement',
  string
>;

/** The KV codes of one instance. The first instance has no grounds, so it repeats `reduced`. */
type CourtFeeCodes = Record<'general' | 'reduced' | 'beforeGrounds', string> & { type: LineType };

type BranchCodes = {
  lawyer: Record<InstanceLevel, LawyerFeeCodes>;
  court: Record<InstanceLevel, CourtFeeCodes>;
  paymentOrderCourtFee: string;
  /** The court fee on an additional settlement value; null if the branch has none. */
  settlementCourtFee: string | null;
};

const CIVIL_CODES: BranchCodes = {
  lawyer: {
    first: {
      proceedings: '3100',
      reducedProceedings: '3101',
      hearing: '3104',
      defaultHearing: '3105',
      settlement: '1003',
    },
    appeal: {
      proceedings: '3200',
      reducedProceedings: '3201',
      hearing: '3202',
      defaultHearing: '3203',
      settlement: '1004',
    },
    revision: {
      proceedings: '3208',
      reducedProceedings: '3209',
      hearing: '3210',
      defaultHearing: '3211',
      settlement: '1004',
    },
  },
  court: {
    first: { type: 'courtFee', general: '1210', reduced: '1211', beforeGrounds: '1211' },
    appeal: { type: 'courtFee', general: '1220', reduced: '1222', beforeGrounds: '1221' },
    revision: { type: 'courtFee', general: '1230', reduced: '1232', beforeGrounds: '1231' },
  },
  paymentOrderCourtFee: '1100',
  settlementCourtFee: '1900',
};

const LABOUR_CODES: BranchCodes = {
  lawyer: {
    ...CIVIL_CODES.lawyer,
    // VV 3208 and 3209 are reserved for lawyers admitted to the Bundesgerichtshof.
    revision: { ...CIVIL_CODES.lawyer.revision, proceedings: '3206', reducedProceedings: '3207' },
  },
  court: {
    first: { type: 'labourCourtFee', general: '8210', reduced: '8211', beforeGrounds: '8211' },
    appeal: { type: 'labourCourtFee', general: '8220', reduced: '8222', beforeGrounds: '8221' },
    revision: { type: 'labourCourtFee', general: '8230', reduced: '8232', beforeGrounds: '8231' },
  },
  paymentOrderCourtFee: '8100',
  settlementCourtFee: null,
};

const ONLINE_CODES: BranchCodes = {
  ...CIVIL_CODES,
  court: {
    ...CIVIL_CODES.court,
    first: { type: 'onlineCourtFee', general: '1216', reduced: '1217', beforeGrounds: '1217' },
  },
};

export const CODES_BY_BRANCH: Record<CourtBranch, BranchCodes> = {
  civil: CIVIL_CODES,
  labour: LABOUR_CODES,
  online: ONLINE_CODES,
};
