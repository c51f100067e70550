import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useHasPro } from '../../context/storeHooks';
import { useCalculator } from '../../context/useCalculator';
import { itemizeCustomInvoice } from '../../utils/fees/customInvoice/calculateCustomInvoice';
import { calculateInvoiceBalance } from '../../utils/fees/customInvoice/invoiceBalance';
import {
  type EntryLocation,
  findInvalidEntry,
  hasEntries,
} from '../../utils/forms/customInvoice/invoiceEdits';
import { CalculatorMenu } from '../calculator/CalculatorMenu';
import { CalculatorTotalBar } from '../calculator/CalculatorTotalBar';
import { DraftNotices } from '../calculator/DraftNotices';
import { LawVersionButton } from '../calculator/LawVersionButton';
import type { ScreenProps } from '../navigation/routes';
import { LockedScreen } from '../paywall/LockedScreen';
import { AdvancesCard } from './AdvancesCard';
import { AdvanceSheet } from './AdvanceSheet';
import { CapSheet } from './CapSheet';
import { ClientCard } from './ClientCard';
import { CreditSheet } from './CreditSheet';
import { DisbursementSheet } from './DisbursementSheet';
import { ExpensesCard } from './ExpensesCard';
import { FeesCard } from './FeesCard';
import { ItemSheet } from './ItemSheet';
import { QuickStarts } from './QuickStarts';

const SHEET_BY_LIST = {
  items: ItemSheet,
  credits: CreditSheet,
  caps: CapSheet,
  disbursements: DisbursementSheet,
  advances: AdvanceSheet,
};

export function CustomInvoiceScreen({ navigation }: ScreenProps<'CustomInvoice'>): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const isFocused = useIsFocused();
  const calculator = useCalculator('customInvoice');
  const [openEntry, setOpenEntry] = useState<EntryLocation | null>(null);

  const { form, errors, options, calculation } = calculator;
  const itemized = calculation && itemizeCustomInvoice(calculation.input, calculation);
  const balance = itemized && calculateInvoiceBalance(itemized.invoice);
  const invalidEntry = findInvalidEntry(errors);
  const isStarted = hasEntries(form);
  const cardProps = { calculator, itemized, onOpen: setOpenEntry, onPickFee: pickFee };
  // Cards without a text field follow a keystroke after its editor and the total. Deferring needs
  // their `memo`, because React Compiler does not cache their elements here.
  const deferredCardProps = useDeferredValue(cardProps);
  const OpenSheet = openEntry && SHEET_BY_LIST[openEntry.list];

  /** The editor of the next item opens on return if the picker has added it. */
  function pickFee(): void {
    setOpenEntry({ list: 'items', index: form.items.length });
    navigation.navigate('FeePicker');
  }

  if (!hasPro) {
    return <LockedScreen title={t('customInvoice.title')} feature="customInvoice" />;
  }

  return (
    <Screen
      title={t('customInvoice.title')}
      actions={
        <>
          <LawVersionButton lawVersion={options.lawVersion} onSelect={calculator.setLawVersion} />
          <CalculatorMenu calculator={calculator} />
        </>
      }
      scrollKey={String(isStarted)}
      hasTotalBar={isStarted}
      footer={
        isStarted && (
          <CalculatorTotalBar
            calculator={calculator}
            caption={t(`customInvoice.balance.${balance?.status ?? 'invoiced'}`)}
            totalCents={balance?.balanceCents ?? null}
            onShowProblem={invalidEntry && (() => setOpenEntry(invalidEntry))}
          />
        )
      }
    >
      <DraftNotices calculator={calculator} />
      {isStarted ? (
        <>
          {errors.items && <Notice tone="warning" message={t(`errors.${errors.items.code}`)} />}
          <FeesCard {...deferredCardProps} />
          {itemized?.notes.map(note => (
            <Notice key={note} message={t(`report.note.${note}`)} />
          ))}
          <ClientCard calculator={calculator} />
          <ExpensesCard {...cardProps} />
          <AdvancesCard {...deferredCardProps} />
        </>
      ) : (
        <QuickStarts {...cardProps} />
      )}
      {OpenSheet && isFocused && (
        <OpenSheet
          calculator={calculator}
          itemized={itemized}
          index={openEntry.index}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}
