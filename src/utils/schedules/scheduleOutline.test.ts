import type { LawVersion } from '../law/lawVersions';
import { createOutlineItems, getOutlinePath, listOutlineParts } from './scheduleOutline';
import { searchSchedule } from './scheduleSearch';

function listCourtHeaderTitles(lawVersion: LawVersion) {
  return createOutlineItems('KV', searchSchedule('KV', lawVersion, '')).flatMap(item =>
    item.type === 'header' ? item.path.map(node => node.title) : [],
  );
}

test('the path leads from the part down to the node', () => {
  expect(getOutlinePath('VV', '3.2.1').map(node => node.id)).toEqual(['3', '3.2', '3.2.1']);
});

test('a node has a header in a law version that has its entries', () => {
  expect(listCourtHeaderTitles('2025-06-01')).toContain('Online-Verfahren');
});

test('a node has no header in a law version that lacks its entries', () => {
  expect(listCourtHeaderTitles('2021-01-01')).not.toContain('Online-Verfahren');
});

test('each part names its first and last code', () => {
  const parts = listOutlineParts(createOutlineItems('VV', searchSchedule('VV', '2025-06-01', '')));
  expect(parts.map(part => `${part.firstCode}-${part.lastCode}`)).toEqual([
    '1000-1010',
    '2100-2508',
    '3100-3518',
    '4100-4304',
    '5100-5200',
    '6100-6500',
    '7000-7008',
  ]);
});
