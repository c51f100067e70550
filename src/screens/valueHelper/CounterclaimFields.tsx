import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/NumberField';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { MatterFieldProps } from './matterFieldProps';

export function CounterclaimFields({ form, errors, updateForm }: MatterFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <NumberField
        label={t('valueHelper.claimValue')}
        text={form.claim}
        onChangeText={claim => updateForm({ claim })}
        error={errors.claimCents}
      />
      <NumberField
        label={t('valueHelper.counterclaimValue')}
        text={form.counterclaim}
        onChangeText={counterclaim => updateForm({ counterclaim })}
        error={errors.counterclaimCents}
      />
      <SwitchRow
        label={t('valueHelper.sameSubject')}
        description={t('valueHelper.sameSubjectDescription')}
        isOn={form.isSameSubject}
        onChange={isSameSubject => updateForm({ isSameSubject })}
      />
    </RowGroup>
  );
}
