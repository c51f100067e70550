import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { SORT_ORDERS, type SortOrder } from '../../utils/saved/entries';

type Props = { order: SortOrder; onSelect: (order: SortOrder) => void };

export function SortButton({ order, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sort"
        label={`${t('saved.sort')}, ${t(`saved.sortOrder.${order}`)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('saved.sort')}
          options={SORT_ORDERS.map(value => ({ value, label: t(`saved.sortOrder.${value}`) }))}
          selectedValue={order}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
