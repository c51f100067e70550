import { createCopyTitle, findTitleProblem } from './titles';

test.each([
  ['120 letters', 'a'.repeat(120), null],
  ['120 emoji', '📁'.repeat(120), null],
  ['121 letters', 'a'.repeat(121), 'titleTooLong'],
])('applies the limit of 120 characters to %s', (_description, title, expectedProblem) => {
  expect(findTitleProblem(title)).toBe(expectedProblem);
});

test('the title of a copy stays within the limit without splitting an emoji', () => {
  expect(createCopyTitle('📁'.repeat(120), '(Kopie)')).toBe(`${'📁'.repeat(112)} (Kopie)`);
});
