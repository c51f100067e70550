import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '../../components/NumberField';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useHasPro } from '../../context/storeHooks';
import { SPACING } from '../../context/theme/tokens';
import type { FeeTable } from '../../utils/law/feeTables';
import { formatCents } from '../../utils/money/formatting';
import { parseValueText } from '../../utils/schedules/valueForm';
import { createValueTable, findRowIndex } from '../../utils/schedules/valueTable';
import { LawVersionButton } from '../calculator/LawVersionButton';
import type { ScreenProps } from '../navigation/routes';
import { LockedScreen } from '../paywall/LockedScreen';
import { ValueTableList } from './ValueTableList';

const FEE_TABLES: FeeTable[] = ['rvg', 'legalAid', 'gkg'];

export function ValueTablesScreen({ route, navigation }: ScreenProps<'ValueTables'>): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const { lawVersion } = route.params;
  const [table, setTable] = useState<FeeTable>('rvg');
  const [valueText, setValueText] = useState('');
  // The list scrolls in an effect that depends on this identity.
  const valueTable = useMemo(() => createValueTable(table, lawVersion), [table, lawVersion]);
  const { valueCents, error } = parseValueText(valueText);
  const selectedIndex = findRowIndex(valueTable, valueCents);
  const selectedRow = valueTable.rows[selectedIndex];
  // The keyboard can hide the selected row, so the field repeats its fee.
  const resultText = selectedRow
    ? t('schedules.tables.result', { fee: formatCents(selectedRow.feeCents) })
    : null;
  useAnnouncement(resultText);

  if (!hasPro) {
    return <LockedScreen title={t('schedules.tables.title')} feature="schedules" />;
  }
  return (
    <Screen
      hasList
      title={t('schedules.tables.title')}
      actions={
        <View style={styles.actions}>
          <LawVersionButton
            lawVersion={lawVersion}
            onSelect={version => navigation.setParams({ lawVersion: version })}
          />
        </View>
      }
      pinned={
        <View style={styles.controls}>
          <SegmentedControl
            options={FEE_TABLES.map(value => ({ value, label: t(`report.table.${value}`) }))}
            selectedValue={table}
            onSelect={setTable}
          />
          <NumberField
            label={t('schedules.tables.jump')}
            helpId="valueTable"
            text={valueText}
            onChangeText={setValueText}
            placeholder={t('common.valuePlaceholder')}
            error={error}
            hint={resultText ?? t(`schedules.tables.purpose.${table}`)}
          />
        </View>
      }
    >
      <ValueTableList valueTable={valueTable} selectedIndex={selectedIndex} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: SPACING.medium },
  // The field's own bottom padding is enough distance to the table.
  controls: { marginBottom: -SPACING.large },
});
