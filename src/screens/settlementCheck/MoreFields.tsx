import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { LinkRow } from '../../components/LinkRow';
import { NumberField } from '../../components/NumberField';
import { type Calculator } from '../../context/useCalculator';
import { useDefaultLawVersion } from '../../context/useDefaultLawVersion';
import { countSetAnswers } from '../../utils/forms/formResult';
import { getLawVersionLabel } from '../../utils/sharing/lawLabels';
import { LawVersionSheet } from '../calculator/LawVersionSheet';

/** The rare inputs of a settlement check. */
export function MoreFields({
  calculator,
}: {
  calculator: Calculator<'settlementCheck'>;
}): ReactElement {
  const { t } = useTranslation();
  const defaultLawVersion = useDefaultLawVersion();
  const [isChoosingLaw, setIsChoosingLaw] = useState(false);
  const { form, errors, updateForm } = calculator;
  const { lawVersion } = calculator.options;
  const setCount = countSetAnswers([form.claim.trim(), lawVersion !== defaultLawVersion]);
  return (
    <>
      <Card>
        <Disclosure setCount={setCount} hasError={errors.claimCents !== undefined}>
          <NumberField
            label={t('settlementCheck.claim')}
            helpId="settlementOffer"
            text={form.claim}
            onChangeText={claim => updateForm({ claim })}
            placeholder={t('settlementCheck.claimPlaceholder')}
            hint={t('settlementCheck.claimHint')}
            error={errors.claimCents}
          />
          <LinkRow
            label={t('law.title')}
            value={getLawVersionLabel(lawVersion, t)}
            onPress={() => setIsChoosingLaw(true)}
          />
        </Disclosure>
      </Card>
      {isChoosingLaw && (
        <LawVersionSheet
          title={t('law.title')}
          lawVersion={lawVersion}
          onSelect={version => calculator.setLawVersion(version ?? lawVersion)}
          onClose={() => setIsChoosingLaw(false)}
        />
      )}
    </>
  );
}
