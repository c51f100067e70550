import * as v from 'valibot';

const FORMAT_VERSION = 1;

/** Why a stored record cannot be used. `newer` means that a later release wrote it. */
export type DecodeProblem = 'corrupt' | 'newer';

export type DecodeResult<Value> = { problem: null; value: Value } | { problem: DecodeProblem };

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() }),
);

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

export function decodeRecord<Value>(
  text: string,
  schema: v.GenericSchema<unknown, Value>,
): DecodeResult<Value> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    return { problem: 'corrupt' };
  }
  if (envelope.output.formatVersion > FORMAT_VERSION) {
    return { problem: 'newer' };
  }
  const data = v.safeParse(schema, envelope.output.data);
  return data.success ? { problem: null, value: data.output } : { problem: 'corrupt' };
}
