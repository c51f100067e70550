import { findMatchContext } from './matchContext';

const TEXT = {
  code: '3101',
  outlineId: '3.1',
  title: 'Ermäßigte Verfahrensgebühr',
  summary:
    'Gilt, wenn das Mandat endet, ehe der Anwalt eine Klage oder einen Antrag eingereicht hat.',
  keywords: ['Mehrvergleich', 'early termination'],
};

test.each([
  ['3101 gebühr', null],
  ['gebühr vergleich', 'Mehrvergleich'],
  ['anwalt', '… Mandat endet, ehe der Anwalt eine Klage oder einen …'],
])('the context for "%s" is %j', (query, expectedContext) => {
  expect(findMatchContext(TEXT, query)).toBe(expectedContext);
});
