import * as v from 'valibot';
import type { ErrorCode } from '../i18n/de/catalog';

export type FieldError = { code: ErrorCode; params?: Record<string, unknown> };

/** Keyed by the field's path in the input, such as `instances.0.hearingCount`. */
export type FieldErrors = Partial<Record<string, FieldError>>;

/** `calculation` is null exactly if there is an error. */
export type FormResult<Output> = { calculation: Output | null; errors: FieldErrors };

function convertIssue(issue: v.BaseIssue<unknown>): FieldError {
  if (issue.kind === 'schema' && issue.input === undefined) {
    return { code: 'required' };
  }
  // The message of each check in an input schema is a key of the errors catalog.
  return {
    code: issue.message as ErrorCode,
    params: { limit: issue.requirement, expected: issue.expected },
  };
}

/** Validates `candidate` and adds the schema's issues to `parseErrors`, which take precedence. */
export function validateForm<Output>(
  schema: v.GenericSchema<unknown, Output>,
  candidate: unknown,
  parseErrors: FieldErrors,
): FormResult<Output> {
  const result = v.safeParse(schema, candidate);
  const errors = { ...parseErrors };
  for (const issue of result.issues ?? []) {
    const path = (v.getDotPath(issue) ?? '').replace(/^input\.?/, '');
    errors[path] ??= convertIssue(issue);
  }
  const isValid = result.success && Object.keys(errors).length === 0;
  return { calculation: isValid ? result.output : null, errors };
}

/** An empty field shows no error, nor does an unfinished number while it is being typed. */
export function getVisibleError(
  error: FieldError | undefined,
  isFocused: boolean,
): FieldError | undefined {
  const isHidden = error?.code === 'required' || (isFocused && error?.code === 'incomplete');
  return isHidden ? undefined : error;
}

/** The errors at or below `prefix`, keyed by the rest of their path. */
export function selectErrors(errors: FieldErrors, prefix: string): FieldErrors {
  return Object.fromEntries(
    Object.entries(errors)
      .filter(([path]) => path === prefix || path.startsWith(`${prefix}.`))
      .map(([path, error]) => [path.slice(prefix.length + 1), error]),
  );
}

/** Why a form has no result: an input is wrong, or one is only missing. Null if it has a result. */
export function getFormProblem(errors: FieldErrors): 'invalid' | 'missing' | null {
  const codes = Object.values(errors).map(error => error?.code);
  if (codes.length === 0) {
    return null;
  }
  return codes.every(code => code === 'required' || code === 'incomplete') ? 'missing' : 'invalid';
}

/** How many answers are neither off, empty nor unset. */
export function countSetAnswers(answers: unknown[]): number {
  return answers.filter(Boolean).length;
}
