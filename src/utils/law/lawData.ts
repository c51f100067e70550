import kv2013 from '../../../assets/law/2013-08-01/kv.json';
import tables2013 from '../../../assets/law/2013-08-01/tables.json';
import vv2013 from '../../../assets/law/2013-08-01/vv.json';
import kv2021 from '../../../assets/law/2021-01-01/kv.json';
import tables2021 from '../../../assets/law/2021-01-01/tables.json';
import vv2021 from '../../../assets/law/2021-01-01/vv.json';
import kv2025 from '../../../assets/law/2025-06-01/kv.json';
import tables2025 from '../../../assets/law/2025-06-01/tables.json';
import vv2025 from '../../../assets/law/2025-06-01/vv.json';
import type { LawVersion } from './lawVersions';
import type { ScheduleAmount } from './scheduleAmount';

export type LawTables = typeof tables2025;
type ScheduleAmounts = Record<string, ScheduleAmount>;
type Law = { tables: LawTables; VV: ScheduleAmounts; KV: ScheduleAmounts };

// TypeScript widens each `kind` in JSON to string; lawData.test.ts validates the entries instead.
function createLaw(tables: LawTables, vv: { entries: object }, kv: { entries: object }): Law {
  return { tables, VV: vv.entries as ScheduleAmounts, KV: kv.entries as ScheduleAmounts };
}

export const LAWS: Record<LawVersion, Law> = {
  '2013-08-01': createLaw(tables2013, vv2013, kv2013),
  '2021-01-01': createLaw(tables2021, vv2021, kv2021),
  '2025-06-01': createLaw(tables2025, vv2025, kv2025),
};

/** A statutory threshold or cap that is not the amount of a schedule entry. */
export function getLimit(name: keyof LawTables['limits'], lawVersion: LawVersion): number {
  return LAWS[lawVersion].tables.limits[name].value;
}
