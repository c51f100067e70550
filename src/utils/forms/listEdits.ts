export function replaceEntry<Entry>(
  entries: Entry[],
  index: number,
  changes: Partial<Entry>,
): Entry[] {
  return entries.map((entry, entryIndex) =>
    entryIndex === index ? { ...entry, ...changes } : entry,
  );
}

export function removeEntry<Entry>(entries: Entry[], index: number): Entry[] {
  return entries.filter((_entry, entryIndex) => entryIndex !== index);
}
