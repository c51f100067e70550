import {
  type DisputeValueInput,
  disputeValueInputSchema,
} from '../../fees/disputeValue/disputeValueInput';
import { valueCentsSchema } from '../../fees/inputSchemas';
import { createFieldReader, type FieldReader } from '../fieldReader';
import { type FormResult, validateForm } from '../formResult';

export type Matter = DisputeValueInput['kind'];
export type MonthlyMatter = Exclude<Matter, 'severalClaims' | 'counterclaim'>;

/** Holds the fields of every matter, so that choosing another one loses no text. */
export type ValueHelperForm = {
  matter: Matter;
  monthly: string;
  disputedMonthCount: string;
  area: Extract<DisputeValueInput, { kind: 'recurringPayments' }>['area'];
  arrears: string;
  claims: string[];
  claim: string;
  counterclaim: string;
  isSameSubject: boolean;
};

export const INITIAL_VALUE_HELPER_FORM: ValueHelperForm = {
  matter: 'eviction',
  monthly: '',
  disputedMonthCount: '',
  area: 'civil',
  arrears: '',
  claims: ['', ''],
  claim: '',
  counterclaim: '',
  isSameSubject: false,
};

export function hasEnteredText(form: ValueHelperForm): boolean {
  const { monthly, disputedMonthCount, arrears, claims, claim, counterclaim } = form;
  return [monthly, disputedMonthCount, arrears, ...claims, claim, counterclaim].some(
    text => text.trim() !== '',
  );
}

/** Skips empty fields. Each claim is validated here, so that its error keeps its field's index. */
function readClaims(reader: FieldReader, claims: string[]): number[] {
  const claimsCents = claims.flatMap((text, index) => {
    const path = `claimsCents.${index}`;
    const cents = reader.read('amount', path, text);
    if (cents === undefined) {
      return [];
    }
    const error = validateForm(valueCentsSchema, cents, {}).errors[''];
    if (error) {
      reader.addError(path, error);
      return [];
    }
    return [cents];
  });
  if (claimsCents.length === 0) {
    reader.addError('claimsCents', { code: 'required' });
  }
  return claimsCents;
}

function readPeriod(reader: FieldReader, form: ValueHelperForm): object {
  return {
    monthlyCents: reader.read('amount', 'monthlyCents', form.monthly),
    disputedMonthCount: reader.read('count', 'disputedMonthCount', form.disputedMonthCount),
  };
}

function readMatterFields(reader: FieldReader, form: ValueHelperForm): object {
  switch (form.matter) {
    case 'severalClaims':
      return { claimsCents: readClaims(reader, form.claims) };
    case 'counterclaim':
      return {
        claimCents: reader.read('amount', 'claimCents', form.claim),
        counterclaimCents: reader.read('amount', 'counterclaimCents', form.counterclaim),
        isSameSubject: form.isSameSubject,
      };
    case 'recurringPayments':
      return {
        ...readPeriod(reader, form),
        area: form.area,
        arrearsCents: reader.read('amount', 'arrearsCents', form.arrears),
      };
    default:
      return readPeriod(reader, form);
  }
}

/** Reads only the fields of the chosen matter. */
export function parseValueHelperForm(form: ValueHelperForm): FormResult<DisputeValueInput> {
  const reader = createFieldReader();
  const input = { kind: form.matter, ...readMatterFields(reader, form) };
  return validateForm(disputeValueInputSchema, input, reader.errors);
}
