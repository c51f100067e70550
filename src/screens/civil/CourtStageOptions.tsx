import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../components/Disclosure';
import { NumberField } from '../../components/NumberField';
import type { CourtStageForm } from '../../utils/forms/civil/civilForm';
import { countSetAnswers, type FieldErrors } from '../../utils/forms/formResult';
import { PARTY_ORDER } from '../../utils/sharing/reportLabels';
import { LawVersionRow } from '../calculator/LawVersionRow';

type Props = {
  stage: CourtStageForm;
  valueLabel: string;
  /** Relative to the stage. */
  errors: FieldErrors;
  onChange: (changes: Partial<CourtStageForm>) => void;
  /** Further rare rows, and their answers. */
  children?: ReactNode;
  childAnswers?: unknown[];
};

/** The rare inputs of a payment order or an instance: its own value and law versions. */
export function CourtStageOptions({
  stage,
  valueLabel,
  errors,
  onChange,
  children,
  childAnswers = [],
}: Props): ReactElement {
  const { t } = useTranslation();
  const { disputeValue, lawVersions } = stage;
  return (
    <Disclosure
      setCount={countSetAnswers([disputeValue, ...Object.values(lawVersions), ...childAnswers])}
      hasError={Object.keys(errors).some(path =>
        /^(disputeValueCents|courtOutlaysCents|lawVersions)/.test(path),
      )}
    >
      <NumberField
        label={valueLabel}
        helpId="disputeValue"
        placeholder={t('civil.sameAsCaseValue')}
        text={disputeValue}
        onChangeText={text => onChange({ disputeValue: text })}
        error={errors.disputeValueCents}
      />
      {children}
      {PARTY_ORDER.map(party => (
        <LawVersionRow
          key={party}
          label={t(`civil.lawVersion.${party}`)}
          lawVersion={lawVersions[party]}
          onSelect={lawVersion =>
            onChange({ lawVersions: { ...lawVersions, [party]: lawVersion } })
          }
          error={errors[`lawVersions.${party}`]}
        />
      ))}
    </Disclosure>
  );
}
