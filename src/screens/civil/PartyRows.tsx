import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { StepperRow } from '../../components/StepperRow';
import { MAXIMUM_CLIENT_COUNT } from '../../utils/fees/inputSchemas';
import type { Side } from '../../utils/fees/invoice/invoice';
import type { CivilForm, PartyForm } from '../../utils/forms/civil/civilForm';
import type { FieldError } from '../../utils/forms/formResult';
import { ProSwitchRow } from './ProSwitchRow';

type Props = {
  side: Side;
  party: PartyForm;
  isRepresented: boolean;
  clientCountError?: FieldError;
  updateForm: (changes: Partial<CivilForm>) => void;
};

export function PartyRows({
  side,
  party,
  isRepresented,
  clientCountError,
  updateForm,
}: Props): ReactElement {
  const { t } = useTranslation();
  const updateParty = (changes: Partial<PartyForm>): void =>
    updateForm({ [side]: { ...party, ...changes } });
  return (
    <RowGroup>
      {isRepresented && (
        <StepperRow
          kind="count"
          minimum={1}
          maximum={MAXIMUM_CLIENT_COUNT}
          label={t(`civil.clientCount.${side}`)}
          helpId="multipleClients"
          text={party.clientCount}
          onChangeText={clientCount => updateParty({ clientCount })}
          error={clientCountError}
        />
      )}
      {isRepresented && (
        <ProSwitchRow
          feature="inputTaxDeduction"
          label={t(`civil.inputTax.${side}`)}
          helpId="inputTaxDeduction"
          isOn={party.isInputTaxDeductible}
          onChange={isInputTaxDeductible => updateParty({ isInputTaxDeductible })}
        />
      )}
      <ProSwitchRow
        feature="legalAid"
        label={t(`civil.legalAid.${side}`)}
        helpId="legalAid"
        isOn={party.hasLegalAid}
        onChange={hasLegalAid => updateParty({ hasLegalAid })}
      />
    </RowGroup>
  );
}
