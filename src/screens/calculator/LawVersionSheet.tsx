import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { isProLawVersion } from '../../utils/billing/proFeatures';
import { LAW_VERSIONS, type LawVersion } from '../../utils/law/lawVersions';
import { describeLawPeriod, getLawVersionLabel } from '../../utils/sharing/lawLabels';
import { useProGate } from '../paywall/useProGate';

type Props = {
  title: string;
  lawVersion: LawVersion | null;
  /** Adds an option that selects null. */
  defaultLabel?: string;
  onSelect: (lawVersion: LawVersion | null) => void;
  onClose: () => void;
};

export function LawVersionSheet({
  title,
  lawVersion,
  defaultLabel,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useProGate();
  const options: SheetOption<LawVersion | null>[] = [...LAW_VERSIONS].reverse().map(version => ({
    value: version,
    label: getLawVersionLabel(version, t),
    description: describeLawPeriod(version, t),
    isLocked: gate.isLocked && isProLawVersion(version),
  }));

  function selectVersion(version: LawVersion | null): void {
    const isPro = version !== null && isProLawVersion(version);
    gate.requirePro(isPro ? 'olderLaw' : undefined, () => onSelect(version));
  }

  function openHelp(): void {
    onClose();
    navigation.navigate('Help', { helpId: 'lawVersion' });
  }

  return (
    <OptionSheet
      title={title}
      options={
        defaultLabel === undefined ? options : [{ value: null, label: defaultLabel }, ...options]
      }
      selectedValue={lawVersion}
      onSelect={selectVersion}
      onClose={onClose}
      footer={
        <Button
          variant="text"
          icon="help-circle-outline"
          label={t('law.whichApplies')}
          onPress={openHelp}
        />
      }
    />
  );
}
