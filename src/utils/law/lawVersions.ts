import { parseISO } from 'date-fns/parseISO';

/** The `validFrom` dates of the fee laws, oldest first. ISO dates compare correctly as strings. */
export const LAW_VERSIONS = ['2013-08-01', '2021-01-01', '2025-06-01'] as const;

export type LawVersion = (typeof LAW_VERSIONS)[number];

export const LATEST_LAW_VERSION = LAW_VERSIONS.reduce((_earlier, later) => later);

/** The version in force on `date`; the oldest one for a date before all of them. */
export function getLawVersionInForce(date: Date): LawVersion {
  return LAW_VERSIONS.reduce((inForce, version) => (parseISO(version) <= date ? version : inForce));
}
