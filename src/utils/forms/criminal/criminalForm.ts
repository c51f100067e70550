import * as v from 'valibot';
import { CRIMINAL_COURTS, PROCEDURE_TYPES } from '../../fees/criminal/feeCodes';
import { lawVersionSchema } from '../../fees/inputSchemas';
import { travelFormSchema } from '../travelForm';

const stageFormSchema = v.object({
  isActive: v.boolean(),
  /** Null stands for the version of the case. */
  lawVersion: v.nullable(lawVersionSchema),
  hearingDayCount: v.string(),
  over5HoursDayCount: v.string(),
  over8HoursDayCount: v.string(),
  nonTrialHearingCount: v.string(),
  isDetained: v.boolean(),
  hasDisposalFee: v.boolean(),
  hasConfiscationFee: v.boolean(),
  travel: v.nullable(travelFormSchema),
});

export const criminalFormSchema = v.object({
  procedureType: v.picklist(PROCEDURE_TYPES),
  court: v.picklist(CRIMINAL_COURTS),
  fine: v.string(),
  isAppointed: v.boolean(),
  hasBasicFee: v.boolean(),
  preliminary: stageFormSchema,
  first: stageFormSchema,
  appeal: stageFormSchema,
  revision: stageFormSchema,
  confiscationValue: v.string(),
  hasFileInspection: v.boolean(),
  pageCount: v.string(),
  colorPageCount: v.string(),
  hasShippingFee: v.boolean(),
  /** Empty stands for 100. */
  midpointPercent: v.string(),
  /** Private counsel's typed amounts, keyed by `getAmountKey`. Holds no empty text. */
  amounts: v.record(v.string(), v.string()),
});

export type StageForm = v.InferOutput<typeof stageFormSchema>;
export type CriminalForm = v.InferOutput<typeof criminalFormSchema>;

const INITIAL_STAGE_FORM: StageForm = {
  isActive: false,
  lawVersion: null,
  hearingDayCount: '0',
  over5HoursDayCount: '0',
  over8HoursDayCount: '0',
  nonTrialHearingCount: '0',
  isDetained: false,
  hasDisposalFee: false,
  hasConfiscationFee: false,
  travel: null,
};

/** An investigation and one trial day before the local court. A revision rarely has a hearing. */
export const INITIAL_CRIMINAL_FORM: CriminalForm = {
  procedureType: 'criminal',
  court: 'localCourt',
  fine: '',
  isAppointed: false,
  hasBasicFee: true,
  preliminary: { ...INITIAL_STAGE_FORM, isActive: true },
  first: { ...INITIAL_STAGE_FORM, isActive: true, hearingDayCount: '1' },
  appeal: { ...INITIAL_STAGE_FORM, hearingDayCount: '1' },
  revision: INITIAL_STAGE_FORM,
  confiscationValue: '',
  hasFileInspection: false,
  pageCount: '',
  colorPageCount: '',
  hasShippingFee: true,
  midpointPercent: '100',
  amounts: {},
};
