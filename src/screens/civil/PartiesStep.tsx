import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ChoiceField } from '../../components/ChoiceField';
import { Disclosure } from '../../components/Disclosure';
import type { Calculator } from '../../context/useCalculator';
import type { Side } from '../../utils/fees/invoice/invoice';
import { hasLawyer } from '../../utils/forms/civil/applicability';
import { CLIENT_ROLES } from '../../utils/forms/civil/civilForm';
import { countSetAnswers } from '../../utils/forms/formResult';
import { DisputeValueField } from '../calculator/DisputeValueField';
import { CourtBranchRow } from './CourtBranchRow';
import { OpponentLawyerRow } from './OpponentLawyerRow';
import { PartyRows } from './PartyRows';

export function PartiesStep({ calculator }: { calculator: Calculator<'civil'> }): ReactElement {
  const { t } = useTranslation();
  const { form, errors, updateForm } = calculator;
  const { opponent } = form;
  const isOpponentRepresented = hasLawyer(form, 'opponent');

  function renderPartyRows(side: Side): ReactElement {
    return (
      <PartyRows
        side={side}
        party={form[side]}
        isRepresented={hasLawyer(form, side)}
        clientCountError={errors[`${side}.clientCount`]}
        updateForm={updateForm}
      />
    );
  }

  return (
    <>
      <Card>
        <DisputeValueField label={t('common.disputeValue')} calculator={calculator} />
        <ChoiceField
          label={t('civil.role.label')}
          helpId="clientRole"
          options={CLIENT_ROLES.map(role => ({ value: role, label: t(`civil.role.${role}`) }))}
          selectedValue={form.clientRole}
          onSelect={clientRole => updateForm({ clientRole })}
        />
        <CourtBranchRow
          branch={form.courtBranch}
          error={errors.courtBranch}
          onSelect={courtBranch => updateForm({ courtBranch })}
        />
      </Card>
      <Card>
        <CardHeader title={t('civil.side.own')} />
        {renderPartyRows('own')}
      </Card>
      <Card>
        <CardHeader title={t('civil.side.opponent')} />
        <OpponentLawyerRow calculator={calculator} />
        <Disclosure
          setCount={countSetAnswers([
            isOpponentRepresented && opponent.clientCount !== '1',
            isOpponentRepresented && opponent.isInputTaxDeductible,
            opponent.hasLegalAid,
          ])}
          hasError={errors['opponent.clientCount'] !== undefined}
        >
          {renderPartyRows('opponent')}
        </Disclosure>
      </Card>
    </>
  );
}
