import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SIZES, SPACING } from '../../context/theme/tokens';
import type { LawVersion } from '../../utils/law/lawVersions';
import { getLawVersionLabel } from '../../utils/sharing/lawLabels';
import { LawVersionSheet } from './LawVersionSheet';

const MAXIMUM_LABEL_SCALE = 1.3;

type Props = { lawVersion: LawVersion; onSelect: (lawVersion: LawVersion) => void };

/** The law version of a screen, in its header. */
export function LawVersionButton({ lawVersion, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = getLawVersionLabel(lawVersion, t);
  return (
    <>
      <Touchable
        aria-label={`${t('law.title')}, ${label}`}
        hitSlop={(SIZES.touchTarget - SIZES.compactControl) / 2}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="captionMedium" maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
          {label}
        </Text>
        <Icon name="chevron-down" size={SIZES.tinyIcon} />
      </Touchable>
      {isOpen && (
        <LawVersionSheet
          title={t('law.title')}
          lawVersion={lawVersion}
          onSelect={version => onSelect(version ?? lawVersion)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: SIZES.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.hairline,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.small,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
