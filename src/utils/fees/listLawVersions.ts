import { LAW_VERSIONS, type LawVersion } from '../law/lawVersions';
import type { Calculation } from './calculation';
import type { CivilInput } from './civil/civilInput';

function listCivilLawVersions({ outOfCourt, paymentOrder, instances }: CivilInput): LawVersion[] {
  const courtStages = paymentOrder ? [paymentOrder, ...instances] : instances;
  const lawVersions = courtStages.flatMap(stage => Object.values(stage.lawVersions));
  return outOfCourt ? [outOfCourt.lawVersion, ...lawVersions] : lawVersions;
}

function listStageLawVersions(calculation: Calculation): LawVersion[] {
  switch (calculation.kind) {
    case 'civil':
      return listCivilLawVersions(calculation.input);
    case 'settlementCheck':
      return listCivilLawVersions(calculation.input.civil);
    case 'criminal':
      return calculation.input.stages.map(stage => stage.lawVersion);
    default:
      return [calculation.lawVersion];
  }
}

/** The law versions that the stages of a calculation apply, oldest first. */
export function listLawVersions(calculation: Calculation): LawVersion[] {
  const stageLawVersions = listStageLawVersions(calculation);
  return LAW_VERSIONS.filter(lawVersion => stageLawVersions.includes(lawVersion));
}
