import kvOutline from '../../../assets/schedules/kv/outline.json';
import vvOutline from '../../../assets/schedules/vv/outline.json';
import type { Schedule } from '../law/scheduleAmount';

/** `id` is a path such as "3.2.1"; `label` spells it out: "Teil 3, Abschnitt 2, Unterabschnitt 1". */
export type OutlineNode = { id: string; label: string; title: string };

const OUTLINES: Record<Schedule, OutlineNode[]> = { VV: vvOutline, KV: kvOutline };

/** The nodes from the part (Teil) down to `outlineId`. */
export function getOutlinePath(schedule: Schedule, outlineId: string): OutlineNode[] {
  return OUTLINES[schedule].filter(({ id }) => id === outlineId || outlineId.startsWith(`${id}.`));
}
