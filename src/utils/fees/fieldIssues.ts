import * as v from 'valibot';
import { formatCents } from '../money/formatting';

/** A violated rule that spans several fields, with the path of the field to change. */
export type FieldIssue = {
  path: (string | number)[];
  /** A key of an error catalog. */
  message: string;
  /** Fills `{{expected}}` in the catalog text. */
  expected?: string;
};

function createPathItem(key: string | number): v.UnknownPathItem {
  return { type: 'unknown', origin: 'value', input: undefined, key, value: undefined };
}

/** Runs `findIssues` once every single field is valid, and reports each issue at its own path. */
export function checkFields<Value>(
  findIssues: (value: Value) => FieldIssue[],
): v.RawCheckAction<Value> {
  return v.rawCheck<Value>(({ dataset, addIssue }) => {
    if (!dataset.typed || dataset.issues) {
      return;
    }
    for (const { path, message, expected } of findIssues(dataset.value)) {
      const [firstItem, ...otherItems] = path.map(createPathItem);
      addIssue({ message, expected, path: firstItem && [firstItem, ...otherItems] });
    }
  });
}

/** Returns one issue that names the range if `amountCents` lies outside it, otherwise none. */
export function findAmountRangeIssues(
  amountCents: number | null | undefined,
  { minimumCents, maximumCents }: { minimumCents: number; maximumCents: number },
  path: FieldIssue['path'],
  message: string,
): FieldIssue[] {
  const isOutOfRange =
    typeof amountCents === 'number' && (amountCents < minimumCents || amountCents > maximumCents);
  return isOutOfRange
    ? [{ path, message, expected: `${formatCents(minimumCents)} – ${formatCents(maximumCents)}` }]
    : [];
}
