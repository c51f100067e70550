import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeBadge } from '../../components/CodeBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { FieldErrors } from '../../utils/forms/formResult';
import { formatCents } from '../../utils/money/formatting';

type Props = {
  /** A schedule number, a provision or the kind of entry. */
  badge: string;
  title: string;
  detail?: string | null;
  amountCents: number | null;
  /** The first of them replaces `detail`, so that a closed editor hides no error. */
  errors: FieldErrors;
  onPress: () => void;
};

/** An entry of the invoice, read as one item. It opens its editor. */
export function EntryRow({
  badge,
  title,
  detail,
  amountCents,
  errors,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [error] = Object.values(errors);
  const errorText =
    error?.code === 'required'
      ? t('common.problem.missing')
      : error && t(`errors.${error.code}`, { replace: error.params });
  const caption = errorText ?? detail;
  const amountText = formatCents(amountCents);
  return (
    <Touchable
      aria-label={[badge, title, caption, amountText].filter(Boolean).join(', ')}
      accessibilityHint={t('customInvoice.editHint')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.header}>
        <CodeBadge text={badge} />
        <View style={styles.amount}>
          <Text variant="bodyStrong">{amountText}</Text>
          <Icon name="chevron-right" color="textMuted" size={SIZES.smallIcon} />
        </View>
      </View>
      <Text>{title}</Text>
      {caption ? (
        <Text variant="caption" color={error ? 'error' : 'textMuted'}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, paddingVertical: SPACING.medium, gap: SPACING.hairline },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  amount: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
