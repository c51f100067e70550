import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '../../components/LinkRow';
import { RowMessage } from '../../components/RowMessage';
import type { FieldError } from '../../utils/forms/formResult';
import type { LawVersion } from '../../utils/law/lawVersions';
import { getLawVersionLabel } from '../../utils/sharing/lawLabels';
import { LawVersionSheet } from './LawVersionSheet';

type Props = {
  label: string;
  lawVersion: LawVersion | null;
  onSelect: (lawVersion: LawVersion | null) => void;
  /** What null stands for; defaults to the version of the case. */
  defaultLabel?: string;
  error?: FieldError;
};

/** A law version that may differ from a default. */
export function LawVersionRow({
  label,
  lawVersion,
  onSelect,
  error,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const defaultLabel = props.defaultLabel ?? t('law.sameAsCase');
  return (
    <View>
      <LinkRow
        label={label}
        value={lawVersion ? getLawVersionLabel(lawVersion, t) : defaultLabel}
        onPress={() => setIsOpen(true)}
      />
      <RowMessage error={error} />
      {isOpen && (
        <LawVersionSheet
          title={label}
          lawVersion={lawVersion}
          defaultLabel={defaultLabel}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
