import * as v from 'valibot';
import { type TravelInput, travelInputSchema } from '../fees/invoice/travelInput';
import { createFieldReader, type FieldReader } from './fieldReader';
import { createFieldText, createOptionalAmountText } from './fieldText';
import { type FormResult, validateForm } from './formResult';

export const travelFormSchema = v.object({
  mode: v.picklist(['car', 'other']),
  tripCount: v.string(),
  distanceKm: v.string(),
  fare: v.string(),
  absenceHours: v.string(),
  overnight: v.string(),
  incidental: v.string(),
});

export type TravelForm = v.InferOutput<typeof travelFormSchema>;

export const INITIAL_TRAVEL_FORM: TravelForm = {
  mode: 'car',
  tripCount: '1',
  distanceKm: '',
  fare: '',
  absenceHours: '',
  overnight: '',
  incidental: '',
};

/** `reader` is positioned at the travel input. */
export function readTravel(reader: FieldReader, form: TravelForm): Partial<TravelInput> {
  const isByCar = form.mode === 'car';
  return {
    mode: form.mode,
    tripCount: reader.readRequired('count', 'tripCount', form.tripCount),
    distanceKm: isByCar ? reader.read('decimal', 'distanceKm', form.distanceKm) : 0,
    fareCents: isByCar ? 0 : reader.read('amount', 'fareCents', form.fare),
    absenceHours: reader.read('decimal', 'absenceHours', form.absenceHours),
    overnightCents: reader.read('amount', 'overnightCents', form.overnight),
    incidentalCents: reader.read('amount', 'incidentalCents', form.incidental),
  };
}

/** Parses the travel input on its own, for the editor's subtotal. */
export function parseTravelForm(form: TravelForm): FormResult<TravelInput> {
  const reader = createFieldReader();
  return validateForm(travelInputSchema, readTravel(reader, form), reader.errors);
}

export function createTravelForm(travel: TravelInput): TravelForm {
  return {
    mode: travel.mode,
    tripCount: createFieldText('count', travel.tripCount),
    distanceKm: travel.distanceKm === 0 ? '' : createFieldText('decimal', travel.distanceKm),
    fare: createOptionalAmountText(travel.fareCents),
    absenceHours: createFieldText('decimal', travel.absenceHours),
    overnight: createOptionalAmountText(travel.overnightCents),
    incidental: createOptionalAmountText(travel.incidentalCents),
  };
}
