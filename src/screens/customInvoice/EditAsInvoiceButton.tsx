import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { appendProLabel } from '../../components/ProBadge';
import { useShowMessage } from '../../context/storeHooks';
import { SIZES } from '../../context/theme/tokens';
import { convertToCustomInvoice } from '../../utils/fees/customInvoice/convertToCustomInvoice';
import { customInvoiceCalculationSchema } from '../../utils/fees/customInvoice/customInvoiceInput';
import type { Invoice } from '../../utils/fees/invoice/invoice';
import { describeFirstError } from '../../utils/forms/errorText';
import { validateForm } from '../../utils/forms/formResult';
import { useOpenCalculation } from '../calculator/useOpenCalculation';
import { useProGate } from '../paywall/useProGate';

type Props = { invoice: Invoice; vatRate: number };

/** Opens a copy of a lawyer's invoice as a custom invoice. */
export function EditAsInvoiceButton({ invoice, vatRate }: Props): ReactElement {
  const { t } = useTranslation();
  const gate = useProGate();
  const showMessage = useShowMessage();
  const { openCalculation, confirmation } = useOpenCalculation();

  function openCopy(): void {
    const input = convertToCustomInvoice(invoice);
    const { calculation, errors } = validateForm(
      customInvoiceCalculationSchema,
      { kind: 'customInvoice', lawVersion: invoice.lawVersion, vatRate, input },
      {},
    );
    if (calculation) {
      openCalculation({ calculation, origin: null });
    } else {
      showMessage([t('customInvoice.copyRefused'), describeFirstError(errors, t)].join(' '));
    }
  }

  return (
    <>
      <IconButton
        icon="text-box-edit-outline"
        iconSize={SIZES.smallIcon}
        color={gate.isLocked ? 'pro' : 'primary'}
        label={appendProLabel(t('customInvoice.editAsInvoice'), gate.isLocked)}
        onPress={() => gate.requirePro('customInvoice', openCopy)}
      />
      {confirmation}
    </>
  );
}
