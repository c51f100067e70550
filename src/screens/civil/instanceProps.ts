import type { Calculator } from '../../context/useCalculator';
import type { InstanceQuestion } from '../../utils/forms/civil/applicability';
import type { InstanceForm } from '../../utils/forms/civil/civilForm';
import type { FieldErrors } from '../../utils/forms/formResult';

/** What the parts of an instance card share. */
export type InstanceProps = {
  calculator: Calculator<'civil'>;
  instance: InstanceForm;
  questions: Record<InstanceQuestion, boolean>;
  /** Relative to the instance. */
  errors: FieldErrors;
  onChange: (changes: Partial<InstanceForm>) => void;
};
