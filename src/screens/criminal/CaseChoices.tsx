import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/ChoiceField';
import {
  CRIMINAL_COURTS,
  type CriminalCourt,
  PROCEDURE_TYPES,
  type ProcedureType,
} from '../../utils/fees/criminal/feeCodes';
import type { CriminalForm } from '../../utils/forms/criminal/criminalForm';

type Props = {
  procedureType: ProcedureType;
  isAppointed: boolean;
  /** Null if no fee depends on the court. */
  court: CriminalCourt | null;
  updateForm: (changes: Partial<CriminalForm>) => void;
};

export function CaseChoices({
  procedureType,
  isAppointed,
  court,
  updateForm,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('criminal.procedureType')}
        helpId="defenceCosts"
        options={PROCEDURE_TYPES.map(value => ({ value, label: t(`criminal.procedure.${value}`) }))}
        selectedValue={procedureType}
        onSelect={value => updateForm({ procedureType: value })}
      />
      <ChoiceField
        label={t('criminal.counselType')}
        helpId="appointedCounsel"
        options={[
          { value: false, label: t('criminal.counsel.private') },
          { value: true, label: t('criminal.counsel.appointed') },
        ]}
        selectedValue={isAppointed}
        onSelect={value => updateForm({ isAppointed: value })}
      />
      {court && (
        <ChoiceField
          label={t('criminal.court')}
          helpId="defenceCourt"
          columnCount={4}
          options={CRIMINAL_COURTS.map(value => ({
            value,
            label: t(`criminal.courtOption.${value}`),
          }))}
          selectedValue={court}
          onSelect={value => updateForm({ court: value })}
          hint={court === 'localCourt' ? undefined : t(`criminal.courtHint.${court}`)}
        />
      )}
    </>
  );
}
