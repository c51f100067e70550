import { readFileSync } from 'node:fs';
import { checkCase } from './checkCase';

/** `name` is the case's id, or its index if it has none. */
type NamedCase = { name: string; rawCase: unknown };

type RunResult = { passedCount: number; failedCount: number; messages: string[] };

/** Throws unless the file holds a JSON array with at least one case. */
export function readCaseFile(filePath: string): NamedCase[] {
  // Editors on Windows may start a file with a byte order mark, which JSON.parse rejects.
  const content: unknown = JSON.parse(readFileSync(filePath, 'utf8').replace(/^\uFEFF/, ''));
  if (!Array.isArray(content) || content.length === 0) {
    throw new Error('expected a JSON array with at least one case');
  }
  return content.map((rawCase, index) => ({ name: String(rawCase?.id ?? `[${index}]`), rawCase }));
}

/** An exception fails its own case and leaves the others running. */
function findFailures(rawCase: unknown): string[] {
  try {
    return checkCase(rawCase);
  } catch (error) {
    return [`calculation threw ${error}`];
  }
}

/** Returns the failure messages of each case. An unreadable file counts as one failed case. */
function runCaseFile(filePath: string): string[][] {
  try {
    return readCaseFile(filePath).map(({ name, rawCase }) =>
      findFailures(rawCase).map(failure => `FAIL ${filePath} ${name}: ${failure}`),
    );
  } catch (error) {
    return [[`FAIL ${filePath}: cannot read cases: ${error}`]];
  }
}

export function runCaseFiles(filePaths: string[]): RunResult {
  const failuresByCase = filePaths.flatMap(runCaseFile);
  const passedCount = failuresByCase.filter(failures => failures.length === 0).length;
  return {
    passedCount,
    failedCount: failuresByCase.length - passedCount,
    messages: failuresByCase.flat(),
  };
}
