import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalculationOptions } from '../../utils/fees/inputSchemas';
import type { CivilForm } from '../../utils/forms/civil/civilForm';
import { civilFormDefinition } from '../../utils/forms/civil/civilFormDefinition';
import { listCaseEntries } from '../../utils/sharing/settlementCheckEntries';
import { EntryCard } from './EntryCard';

type Props = { form: CivilForm; options: CalculationOptions };

/** The case of the draft. It parses the civil form itself, so that a slider does not render it again. */
export function CaseSummary({ form, options }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { calculation } = civilFormDefinition.parseForm(form, options);
  return (
    calculation && (
      <EntryCard
        title={t('settlementCheck.case.title')}
        entries={listCaseEntries(calculation.input, t)}
        isStacked
        note={t('settlementCheck.case.hint')}
      />
    )
  );
}
