import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DISABLED_OPACITY, SIZES, SPACING } from '../../context/theme/tokens';
import {
  MAXIMUM_ENTRY_COUNT,
  MAXIMUM_ITEM_COUNT,
} from '../../utils/fees/customInvoice/customInvoiceInput';
import type { EntryList } from '../../utils/forms/customInvoice/invoiceEdits';

type Props = { label: string; list: EntryList; entryCount: number; onPress: () => void };

/** Adds an entry to `list`. Once that is full, the row is disabled and names the limit. */
export function AddEntryRow({ label, list, entryCount, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isFull = entryCount >= (list === 'items' ? MAXIMUM_ITEM_COUNT : MAXIMUM_ENTRY_COUNT);
  return (
    <>
      <Touchable
        aria-label={label}
        isDisabled={isFull}
        onPress={onPress}
        style={[styles.row, isFull && styles.disabled]}
      >
        <Icon name="plus" color="primary" size={SIZES.smallIcon} />
        <Text variant="bodyMedium" color="primary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {isFull && (
        <Text variant="caption" color="textMuted" style={styles.message}>
          {t(list === 'items' ? 'errors.tooManyInvoiceItems' : 'errors.tooManyInvoiceEntries')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.small,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flex: 1 },
  message: { paddingBottom: SPACING.medium },
});
