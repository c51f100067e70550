import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  /** Defaults to "Weitere Angaben". */
  label?: string;
  /** How many of the inputs inside differ from their default. */
  setCount: number;
  /** Opens the section, so that no message is hidden. */
  hasError?: boolean;
  children: ReactNode;
};

/** Rows for rare inputs, collapsed at first. */
export function Disclosure({ label, setCount, hasError, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  const title = label ?? t('common.moreOptions');
  return (
    <RowGroup>
      <Touchable
        aria-expanded={isExpanded}
        aria-label={setCount > 0 ? `${title}, ${t('common.setCount', { setCount })}` : title}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="bodyMedium" color="primary" style={styles.title}>
          {title}
        </Text>
        {setCount > 0 && (
          <View style={styles.count}>
            <Text variant="captionStrong" color="primary">
              {setCount}
            </Text>
          </View>
        )}
        <View style={styles.chevron}>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
        </View>
      </Touchable>
      {isExpanded && children}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flexShrink: 1 },
  count: {
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.hairline,
    borderRadius: RADII.round,
    backgroundColor: colors.primaryContainer,
  },
  chevron: { marginLeft: 'auto' },
}));
