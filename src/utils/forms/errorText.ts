import type { TFunction } from 'i18next';
import type { FieldError, FieldErrors } from './formResult';

export function describeError({ code, params }: FieldError, t: TFunction): string {
  return t(`errors.${code}`, { replace: params });
}

/** The first of `errors` in words, for a view without fields. */
export function describeFirstError(errors: FieldErrors, t: TFunction): string | undefined {
  const [error] = Object.values(errors);
  if (error?.code === 'required') {
    return t('common.problem.missing');
  }
  return error && describeError(error, t);
}
