import type { FieldErrors } from '../../utils/forms/formResult';
import type { ValueHelperForm } from '../../utils/forms/valueHelper/valueHelperForm';

export type MatterFieldProps = {
  form: ValueHelperForm;
  errors: FieldErrors;
  updateForm: (changes: Partial<ValueHelperForm>) => void;
};
