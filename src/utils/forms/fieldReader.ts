import { type NumberKind, parseFieldText } from './fieldText';
import type { FieldError, FieldErrors } from './formResult';

/** Turns field text into numbers and collects the errors by path. */
export type FieldReader = {
  errors: FieldErrors;
  /** Returns undefined for an empty field, so that the schema's default applies, and on an error. */
  read(kind: NumberKind, path: string, text: string): number | undefined;
  /** Like `read`, but an empty field is an error although the schema has a default for it. */
  readRequired(kind: NumberKind, path: string, text: string): number | undefined;
  addError(path: string, error: FieldError): void;
  /** A reader for the fields below `path`, which collects into the same `errors`. */
  enter(path: string): FieldReader;
};

export function createFieldReader(errors: FieldErrors = {}, prefix = ''): FieldReader {
  function addError(path: string, error: FieldError): void {
    errors[prefix + path] ??= error;
  }

  function read(kind: NumberKind, path: string, text: string): number | undefined {
    const result = parseFieldText(kind, text);
    if (result.status === 'invalid') {
      addError(path, { code: result.code, params: result.params });
    }
    return result.status === 'valid' ? result.value : undefined;
  }

  function readRequired(kind: NumberKind, path: string, text: string): number | undefined {
    const value = read(kind, path, text);
    if (value === undefined) {
      addError(path, { code: 'required' });
    }
    return value;
  }

  return {
    errors,
    read,
    readRequired,
    addError,
    enter: path => createFieldReader(errors, `${prefix}${path}.`),
  };
}
