import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../context/theme/tokens';
import { describeError } from '../utils/forms/errorText';
import type { FieldError } from '../utils/forms/formResult';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { error?: FieldError; hint?: string };

/** The error below a field, or else its hint. */
export function FieldMessage({ error, hint }: Props): ReactElement | null {
  const { t } = useTranslation();
  const errorText = error ? describeError(error, t) : null;
  useAnnouncement(errorText);
  if (errorText !== null) {
    return (
      <Text role="alert" variant="caption" color="error" style={styles.message}>
        {errorText}
      </Text>
    );
  }
  return hint === undefined ? null : (
    <Text variant="caption" color="textMuted" style={styles.message}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: SPACING.tiny + SPACING.hairline },
});
