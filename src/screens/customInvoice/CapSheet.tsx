import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldMessage } from '../../components/FieldMessage';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import { listUncappedItems } from '../../utils/forms/customInvoice/invoiceEdits';
import { removeEntry, replaceEntry } from '../../utils/forms/listEdits';
import type { EntrySheetProps } from './editorProps';
import { EntrySheet } from './EntrySheet';
import { listItemChoices } from './itemChoices';

export function CapSheet({
  calculator,
  itemized,
  index,
  onClose,
}: EntrySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { form, errors, options, updateForm } = calculator;
  const cap = form.caps[index];
  if (!cap) {
    return null;
  }
  const { itemIndexes } = cap;
  const selectableIndexes = [...itemIndexes, ...listUncappedItems(form, options.lawVersion)];

  function setIsCapped(itemIndex: number, isCapped: boolean): void {
    const nextIndexes = isCapped
      ? [...itemIndexes, itemIndex]
      : itemIndexes.filter(cappedIndex => cappedIndex !== itemIndex);
    updateForm({ caps: replaceEntry(form.caps, index, { itemIndexes: nextIndexes }) });
  }

  return (
    <EntrySheet
      title={t('customInvoice.cap.title')}
      helpId="feeCap"
      subtotal={{
        label: t('customInvoice.cap.subtotal'),
        amountCents: itemized && (itemized.capLines[index]?.amountCents ?? 0),
      }}
      onRemove={() => updateForm({ caps: removeEntry(form.caps, index) })}
      onClose={onClose}
    >
      <Text variant="caption" color="textMuted" style={styles.message}>
        {t('customInvoice.cap.message')}
      </Text>
      <FieldMessage error={errors[`caps.${index}.itemIndexes`]} />
      <RowGroup>
        {listItemChoices(calculator, selectableIndexes, t).map(({ value, label, description }) => (
          <SwitchRow
            key={value}
            label={label}
            description={description}
            isOn={itemIndexes.includes(value)}
            onChange={isCapped => setIsCapped(value, isCapped)}
          />
        ))}
      </RowGroup>
    </EntrySheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.small },
});
