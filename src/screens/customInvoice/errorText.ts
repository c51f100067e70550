import type { TFunction } from 'i18next';
import type { FieldErrors } from '../../utils/forms/formResult';

/** The first of `errors` in words, for a place that shows no fields. */
export function describeFirstError(errors: FieldErrors, t: TFunction): string | undefined {
  const [error] = Object.values(errors);
  if (error?.code === 'required') {
    return t('common.problem.missing');
  }
  return error && t(`errors.${error.code}`, { replace: error.params });
}
