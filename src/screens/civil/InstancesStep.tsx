import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import type { InstanceOption } from '../../utils/fees/civil/instanceSequence';
import { getActiveInstances, getFollowingOptions } from '../../utils/forms/civil/applicability';
import { findInstanceIndex } from '../../utils/forms/civil/civilSteps';
import { createFollowingInstance } from '../../utils/forms/civil/followingInstance';
import { findStageTotalCents } from '../calculator/findStageTotalCents';
import { useProGate } from '../paywall/useProGate';
import { CollapsedInstanceCard } from './CollapsedInstanceCard';
import { InstanceCard } from './InstanceCard';
import { type StepProps } from './stepProps';

type Props = StepProps & {
  /** One instance is open at a time; an index past the end opens the last. */
  expandedIndex: number;
  onExpand: (index: number) => void;
};

export function InstancesStep({
  calculator,
  report,
  expandedIndex,
  onExpand,
}: Props): ReactElement {
  const { t } = useTranslation();
  const gate = useProGate();
  const { form, errors, updateForm } = calculator;
  const instances = getActiveInstances(form);
  const [optionToConfirm, setOptionToConfirm] = useState<InstanceOption | null>(null);
  const hasInactiveInstances = instances.length < form.instances.length;
  const lastIndex = instances.length - 1;
  const invalidIndexes = Object.keys(errors).map(findInstanceIndex);

  function addInstance(option: InstanceOption): void {
    updateForm({ instances: [...instances, createFollowingInstance(form, instances, option)] });
    onExpand(instances.length);
  }

  function getAddLabel({ level, isRemitted }: InstanceOption): string {
    if (isRemitted) {
      return t(`civil.remit.${level}`);
    }
    const isAppealSkipped = level === 'revision' && instances[lastIndex]?.level === 'first';
    return t(`civil.add.${isAppealSkipped ? 'directRevision' : level}`);
  }

  if (instances.length === 0) {
    return (
      <EmptyState
        icon="scale-balance"
        title={t('civil.noLawsuit.title')}
        message={t('civil.noLawsuit.message')}
      >
        <Button
          variant="outlined"
          icon="plus"
          label={t('civil.noLawsuit.add')}
          onPress={() =>
            updateForm({ hasLawsuit: true, outOfCourt: { ...form.outOfCourt, isSettled: false } })
          }
        />
      </EmptyState>
    );
  }
  return (
    <>
      {instances.map((instance, index) => {
        const totalCents = findStageTotalCents(report, `instance${index}`);
        return index === Math.min(expandedIndex, lastIndex) ? (
          <InstanceCard
            key={index}
            calculator={calculator}
            instance={instance}
            index={index}
            totalCents={totalCents}
            isRemovable={index > 0 && index === lastIndex}
          />
        ) : (
          <CollapsedInstanceCard
            key={index}
            instance={instance}
            totalCents={totalCents}
            hasError={invalidIndexes.includes(index)}
            onExpand={() => onExpand(index)}
          />
        );
      })}
      {hasInactiveInstances && <Notice message={t('civil.instance.inactive')} />}
      {getFollowingOptions(form, instances).map((option, optionIndex) => (
        <Button
          key={getAddLabel(option)}
          variant={optionIndex === 0 ? 'outlined' : 'text'}
          icon={option.isRemitted ? 'arrow-u-left-top' : 'plus'}
          label={getAddLabel(option)}
          isLocked={gate.isLocked && option.isRemitted}
          onPress={() =>
            gate.requirePro(option.isRemitted ? 'remittal' : undefined, () =>
              hasInactiveInstances ? setOptionToConfirm(option) : addInstance(option),
            )
          }
        />
      ))}
      {optionToConfirm && (
        <ConfirmSheet
          title={t('civil.instance.replaceTitle')}
          message={t('civil.instance.replaceMessage')}
          confirmLabel={t('common.replaceDraft')}
          onConfirm={() => addInstance(optionToConfirm)}
          onClose={() => setOptionToConfirm(null)}
        />
      )}
    </>
  );
}
