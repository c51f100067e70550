import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '../../components/LinkRow';
import { OptionSheet } from '../../components/OptionSheet';
import { RowMessage } from '../../components/RowMessage';
import { PRO_FEATURE_BY_BRANCH } from '../../utils/billing/proFeatures';
import type { CourtBranch } from '../../utils/fees/civil/civilInput';
import type { FieldError } from '../../utils/forms/formResult';
import { useProGate } from '../paywall/useProGate';

const BRANCHES: CourtBranch[] = ['civil', 'labour', 'online'];

type Props = { branch: CourtBranch; error?: FieldError; onSelect: (branch: CourtBranch) => void };

export function CourtBranchRow({ branch, error, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const gate = useProGate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <LinkRow
        label={t('civil.branch.label')}
        value={t(`civil.branch.${branch}`)}
        helpId={PRO_FEATURE_BY_BRANCH[branch] ?? 'courtFee'}
        onPress={() => setIsOpen(true)}
      />
      <RowMessage error={error} />
      {isOpen && (
        <OptionSheet
          title={t('civil.branch.label')}
          options={BRANCHES.map(value => ({
            value,
            label: t(`civil.branch.${value}`),
            description: t(`civil.branchDescription.${value}`),
            isLocked: gate.isLocked && PRO_FEATURE_BY_BRANCH[value] !== undefined,
          }))}
          selectedValue={branch}
          onSelect={value => gate.requirePro(PRO_FEATURE_BY_BRANCH[value], () => onSelect(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
