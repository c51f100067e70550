import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FieldPair } from '../../components/FieldPair';
import { NumberField } from '../../components/NumberField';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import type { Calculator } from '../../context/useCalculator';

/** The basic fee and the file inspection, which the earliest stage bills. */
export function OncePerCaseCard({
  calculator,
}: {
  calculator: Calculator<'criminal'>;
}): ReactElement {
  const { t } = useTranslation();
  const { form, errors, updateForm } = calculator;
  return (
    <>
      <SectionTitle title={t('criminal.once')} />
      <Card>
        <SwitchRow
          label={t('criminal.fee.basicFee')}
          description={t('criminal.basicFeeDescription')}
          helpId="basicFee"
          isOn={form.hasBasicFee}
          onChange={hasBasicFee => updateForm({ hasBasicFee })}
        />
        <>
          <SwitchRow
            label={t('criminal.fileInspection')}
            helpId="fileInspection"
            isOn={form.hasFileInspection}
            onChange={hasFileInspection => updateForm({ hasFileInspection })}
          />
          {form.hasFileInspection && (
            <FieldPair>
              <NumberField
                kind="count"
                label={t('criminal.pages')}
                text={form.pageCount}
                onChangeText={pageCount => updateForm({ pageCount })}
                placeholder="0"
                error={errors['fileInspection.pageCount']}
              />
              <NumberField
                kind="count"
                label={t('criminal.colorPages')}
                text={form.colorPageCount}
                onChangeText={colorPageCount => updateForm({ colorPageCount })}
                placeholder="0"
                error={errors['fileInspection.colorPageCount']}
              />
            </FieldPair>
          )}
        </>
        {form.hasFileInspection && (
          <SwitchRow
            label={t('criminal.shippingFee')}
            isOn={form.hasShippingFee}
            onChange={hasShippingFee => updateForm({ hasShippingFee })}
          />
        )}
      </Card>
    </>
  );
}
