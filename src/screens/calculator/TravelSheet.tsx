import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { Divider } from '../../components/Divider';
import { FieldPair } from '../../components/FieldPair';
import { NumberField } from '../../components/NumberField';
import { Sheet } from '../../components/Sheet';
import { StepperRow } from '../../components/StepperRow';
import { MAXIMUM_REPETITION_COUNT } from '../../utils/fees/inputSchemas';
import type { FieldErrors } from '../../utils/forms/formResult';
import type { TravelForm } from '../../utils/forms/travelForm';

type Props = {
  travel: TravelForm;
  errors: FieldErrors;
  subtotalCents: number | null;
  /** Null removes the travel costs. */
  onChange: (travel: TravelForm | null) => void;
  onClose: () => void;
};

/** The travel editor. Every keystroke goes into the draft, so closing it loses nothing. */
export function TravelSheet({
  travel,
  errors,
  subtotalCents,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const updateTravel = (changes: Partial<TravelForm>): void => onChange({ ...travel, ...changes });

  function removeTravel(): void {
    onClose();
    onChange(null);
  }

  return (
    <Sheet
      title={t('travel.title')}
      onClose={onClose}
      footer={
        <>
          <Divider />
          <AmountRow isTotal label={t('travel.subtotal')} amountCents={subtotalCents} />
          <FieldPair>
            <Button variant="outlined" label={t('common.remove')} onPress={removeTravel} />
            <Button label={t('common.done')} onPress={onClose} />
          </FieldPair>
        </>
      }
    >
      <ChoiceField
        label={t('travel.mode')}
        options={(['car', 'other'] as const).map(mode => ({
          value: mode,
          label: t(`travel.${mode}`),
        }))}
        selectedValue={travel.mode}
        onSelect={mode => updateTravel({ mode })}
      />
      <FieldPair>
        {travel.mode === 'car' ? (
          <NumberField
            kind="decimal"
            unit="km"
            label={t('travel.distance')}
            text={travel.distanceKm}
            onChangeText={distanceKm => updateTravel({ distanceKm })}
            error={errors.distanceKm}
          />
        ) : (
          <NumberField
            label={t('travel.fare')}
            text={travel.fare}
            onChangeText={fare => updateTravel({ fare })}
            error={errors.fareCents}
          />
        )}
        <NumberField
          kind="decimal"
          unit={t('travel.hoursUnit')}
          label={t('travel.absence')}
          text={travel.absenceHours}
          onChangeText={absenceHours => updateTravel({ absenceHours })}
          error={errors.absenceHours}
          hint={errors.absenceHours ? t('travel.absenceMissing') : undefined}
        />
      </FieldPair>
      <FieldPair>
        <NumberField
          label={t('travel.overnight')}
          text={travel.overnight}
          onChangeText={overnight => updateTravel({ overnight })}
          error={errors.overnightCents}
        />
        <NumberField
          label={t('travel.incidental')}
          text={travel.incidental}
          onChangeText={incidental => updateTravel({ incidental })}
          error={errors.incidentalCents}
        />
      </FieldPair>
      <StepperRow
        kind="count"
        minimum={1}
        maximum={MAXIMUM_REPETITION_COUNT}
        label={t('travel.tripCount')}
        description={t('travel.perTrip')}
        text={travel.tripCount}
        onChangeText={tripCount => updateTravel({ tripCount })}
        error={errors.tripCount}
      />
    </Sheet>
  );
}
