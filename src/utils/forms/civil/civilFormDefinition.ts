import { isProLawVersion, MAXIMUM_FREE_HEARING_COUNT } from '../../billing/proFeatures';
import { type CivilCalculation, civilCalculationSchema } from '../../fees/civil/civilInput';
import type { LawVersion } from '../../law/lawVersions';
import { createFieldReader } from '../fieldReader';
import { findFieldValue } from '../fieldText';
import type { FormDefinition } from '../formDefinition';
import { validateForm } from '../formResult';
import {
  type CivilForm,
  civilFormSchema,
  INITIAL_CIVIL_FORM,
  type InstanceForm,
} from './civilForm';
import { createCivilForm } from './createCivilForm';
import { readCivilInput } from './readCivilInput';

function removeProLawVersion(lawVersion: LawVersion | null): LawVersion | null {
  return lawVersion !== null && isProLawVersion(lawVersion) ? null : lawVersion;
}

function removeInstanceProOptions(instance: InstanceForm): InstanceForm {
  const { own, opponent, court } = instance.lawVersions;
  const hasProHearingCount =
    (findFieldValue('count', instance.hearingCount) ?? 0) > MAXIMUM_FREE_HEARING_COUNT;
  return {
    ...instance,
    hearingCount: hasProHearingCount ? String(MAXIMUM_FREE_HEARING_COUNT) : instance.hearingCount,
    hasExtensiveEvidence: null,
    hasSubstitute: false,
    travel: null,
    extraSettlementValue: '',
    lawVersions: {
      own: removeProLawVersion(own),
      opponent: removeProLawVersion(opponent),
      court: removeProLawVersion(court),
    },
  };
}

function removeProOptions(form: CivilForm): CivilForm {
  const rerunIndex = form.instances.findIndex(instance => instance.isRemitted);
  const instances = rerunIndex < 0 ? form.instances : form.instances.slice(0, rerunIndex);
  return {
    ...form,
    courtBranch: 'civil',
    own: { ...form.own, isInputTaxDeductible: false, hasLegalAid: false },
    opponent: { ...form.opponent, isInputTaxDeductible: false, hasLegalAid: false },
    outOfCourt: { ...form.outOfCourt, lawVersion: removeProLawVersion(form.outOfCourt.lawVersion) },
    paymentOrder: INITIAL_CIVIL_FORM.paymentOrder,
    instances: instances.map(removeInstanceProOptions),
  };
}

export const civilFormDefinition: FormDefinition<CivilForm, CivilCalculation> = {
  schema: civilFormSchema,
  initialForm: INITIAL_CIVIL_FORM,
  parseForm(form, options) {
    const reader = createFieldReader();
    const input = readCivilInput(reader, form);
    return validateForm(
      civilCalculationSchema,
      { kind: 'civil', ...options, input },
      reader.errors,
    );
  },
  createForm: ({ input, lawVersion }) => createCivilForm(input, lawVersion),
  removeProOptions,
};
