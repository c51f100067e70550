import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Button } from '../../components/Button';
import type { Calculator } from '../../context/useCalculator';
import { getApplicableQuestions } from '../../utils/forms/civil/applicability';
import {
  changeInstance,
  createInitialInstanceForm,
  type InstanceForm,
} from '../../utils/forms/civil/civilForm';
import { selectErrors } from '../../utils/forms/formResult';
import { getInstanceName } from '../../utils/sharing/reportLabels';
import { EndingRows } from './EndingRows';
import { HearingRows } from './HearingRows';
import { InstanceOptions } from './InstanceOptions';
import type { InstanceProps } from './instanceProps';

type Props = {
  calculator: Calculator<'civil'>;
  instance: InstanceForm;
  index: number;
  totalCents: number | null;
  isRemovable: boolean;
};

function hasEntries(instance: InstanceForm): boolean {
  const initialInstance = createInitialInstanceForm({
    level: instance.level,
    isRemitted: instance.isRemitted,
  });
  return JSON.stringify({ ...initialInstance, ...instance }) !== JSON.stringify(initialInstance);
}

export function InstanceCard({
  calculator,
  instance,
  index,
  totalCents,
  isRemovable,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { form, updateForm } = calculator;
  const [isConfirming, setIsConfirming] = useState(false);
  const questions = getApplicableQuestions(form, instance);
  const props: InstanceProps = {
    calculator,
    instance,
    questions,
    errors: selectErrors(calculator.errors, `instances.${index}`),
    onChange: changes => updateForm({ instances: changeInstance(form, index, changes) }),
  };
  const removeInstance = (): void => updateForm({ instances: form.instances.slice(0, index) });
  return (
    <>
      <Card>
        <CardHeader title={getInstanceName(instance, t)} amountCents={totalCents} />
        <EndingRows {...props} />
        <HearingRows {...props} />
        <InstanceOptions {...props} />
        {isRemovable && (
          <Button
            variant="text"
            icon="trash-can-outline"
            label={t('civil.instance.remove')}
            onPress={hasEntries(instance) ? () => setIsConfirming(true) : removeInstance}
          />
        )}
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title={t('civil.instance.removeTitle')}
          message={t('civil.instance.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={removeInstance}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
