import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

type Props = { label: string; query: string; onChangeQuery: (query: string) => void };

export function SearchField({ label, query, onChangeQuery }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        variant="body"
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          iconSize={SIZES.smallIcon}
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.medium,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1 },
}));
