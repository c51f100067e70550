import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeBadge } from '../../components/CodeBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { EntryLocation } from '../../utils/forms/customInvoice/invoiceEdits';
import { formatCents } from '../../utils/money/formatting';

type Props = EntryLocation & {
  /** A schedule number, a provision or the kind of entry. */
  badge: string;
  title: string;
  detail?: string | null;
  amountCents: number | null;
  /** Replaces `detail`, so that a closed editor hides no error. */
  errorText?: string;
  onOpen: (location: EntryLocation) => void;
};

/** An entry of the invoice, which opens its editor. Memoized: an invoice has up to 220 of them. */
export const EntryRow = memo(function EntryRowContent({
  list,
  index,
  badge,
  title,
  detail,
  amountCents,
  errorText,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const caption = errorText ?? detail;
  const amountText = formatCents(amountCents);
  return (
    <Touchable
      aria-label={[badge, title, caption, amountText].filter(Boolean).join(', ')}
      accessibilityHint={t('customInvoice.editHint')}
      onPress={() => onOpen({ list, index })}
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
        <Text variant="caption" color={errorText ? 'error' : 'textMuted'}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, paddingVertical: SPACING.medium, gap: SPACING.hairline },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  amount: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
