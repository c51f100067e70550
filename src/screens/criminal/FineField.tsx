import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/NumberField';
import type { Calculator } from '../../context/useCalculator';
import { type FineBand, findFineBand } from '../../utils/fees/criminal/fineBand';
import { listFineLevels } from '../../utils/forms/criminal/applicability';
import { findFieldValue } from '../../utils/forms/fieldText';
import { formatCents } from '../../utils/money/formatting';
import { getDefenceStageName } from '../../utils/sharing/criminalText';

function describeBand({ name, fromCents, upToCents }: FineBand, t: TFunction): string {
  return t(`criminal.fineBand.${name}`, {
    from: formatCents(fromCents),
    upTo: formatCents(upToCents),
  });
}

/** The fine with its band. Stages under different law versions can have different bands. */
export function FineField({ calculator }: { calculator: Calculator<'criminal'> }): ReactElement {
  const { t } = useTranslation();
  const { form, errors, options, updateForm } = calculator;

  function describeBands(fineCents: number): string {
    const bands = listFineLevels(form).map(level => ({
      stageName: getDefenceStageName('regulatory', level, t),
      text: describeBand(findFineBand(fineCents, form[level].lawVersion ?? options.lawVersion), t),
    }));
    const distinctTexts = Array.from(new Set(bands.map(band => band.text)));
    const lines =
      distinctTexts.length === 1
        ? distinctTexts
        : bands.map(({ stageName, text }) => `${text} (${stageName})`);
    return lines.join('\n');
  }

  const fineCents = findFieldValue('amount', form.fine);
  return (
    <NumberField
      label={t('criminal.fine')}
      helpId="fineBand"
      text={form.fine}
      onChangeText={fine => updateForm({ fine })}
      placeholder={t('criminal.finePlaceholder')}
      error={errors.fineCents}
      hint={fineCents === null ? t('criminal.fineHint') : describeBands(fineCents)}
    />
  );
}
