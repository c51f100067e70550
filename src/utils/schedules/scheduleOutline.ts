import kvOutline from '../../../assets/schedules/kv/outline.json';
import vvOutline from '../../../assets/schedules/vv/outline.json';
import type { Schedule } from '../law/scheduleAmount';
import type { ScheduleEntry } from './scheduleEntries';

/** `id` is a path such as "3.2.1"; `label` spells it out: "Teil 3, Abschnitt 2, Unterabschnitt 1". */
export type OutlineNode = { id: string; label: string; title: string };

const OUTLINES: Record<Schedule, OutlineNode[]> = { VV: vvOutline, KV: kvOutline };

/** The nodes from the part (Teil) down to `outlineId`. */
export function getOutlinePath(schedule: Schedule, outlineId: string): OutlineNode[] {
  return OUTLINES[schedule].filter(({ id }) => id === outlineId || outlineId.startsWith(`${id}.`));
}

/** A row of the list: a section header, or an entry with its position in the section. */
export type ScheduleListItem =
  | { type: 'header'; key: string; path: OutlineNode[] }
  | { type: 'entry'; key: string; entry: ScheduleEntry; isFirst: boolean; isLast: boolean };

/** `entries` as one section without a header. */
export function createEntryItems(entries: ScheduleEntry[]): ScheduleListItem[] {
  return entries.map((entry, index) => ({
    type: 'entry',
    key: entry.code,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

/** `entries` below their outline nodes. A node without entries in that law version has no header. */
export function createOutlineItems(
  schedule: Schedule,
  entries: ScheduleEntry[],
): ScheduleListItem[] {
  return OUTLINES[schedule].flatMap(({ id }): ScheduleListItem[] => {
    const nodeEntries = entries.filter(entry => entry.outlineId === id);
    return nodeEntries.length === 0
      ? []
      : [
          { type: 'header', key: `outline ${id}`, path: getOutlinePath(schedule, id) },
          ...createEntryItems(nodeEntries),
        ];
  });
}

/** A part (Teil) with its range of codes and the index of its first header in the list. */
export type OutlinePart = {
  node: OutlineNode;
  itemIndex: number;
  firstCode: string;
  lastCode: string;
};

export function listOutlineParts(items: ScheduleListItem[]): OutlinePart[] {
  const parts: OutlinePart[] = [];
  items.forEach((item, itemIndex) => {
    const currentPart = parts[parts.length - 1];
    if (item.type === 'header') {
      const [node] = item.path;
      if (node && node !== currentPart?.node) {
        parts.push({ node, itemIndex, firstCode: '', lastCode: '' });
      }
    } else if (currentPart) {
      currentPart.firstCode ||= item.entry.code;
      currentPart.lastCode = item.entry.code;
    }
  });
  return parts;
}
