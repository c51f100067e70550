import type { Ending } from '../invoice/costReport';
import { getNextInstanceOptions, type InstanceLevel } from './instanceSequence';

function createInstance(level: InstanceLevel, ending: Ending = 'judgment', isRemitted = false) {
  return { level, ending, isRemitted };
}

const FIRST = createInstance('first');
const APPEAL = createInstance('appeal');
const REVISION = createInstance('revision');

test.each([
  ['no instance', [], ['first']],
  ['a first-instance judgment', [FIRST], ['appeal', 'revision']],
  ['a settlement', [createInstance('first', 'settlement')], []],
  ['a withdrawal', [FIRST, createInstance('appeal', 'withdrawal')], []],
  ['a disposal', [createInstance('first', 'disposal')], []],
  [
    'a partial settlement',
    [{ ...createInstance('first', 'settlement'), isPartialSettlement: true }],
    ['appeal', 'revision'],
  ],
  ['an appeal judgment', [FIRST, APPEAL], ['revision', 'first rerun']],
  ['a rejection order', [FIRST, createInstance('appeal', 'rejectionOrder')], ['revision']],
  ['a revision judgment', [FIRST, APPEAL, REVISION], ['appeal rerun', 'first rerun']],
  ['a revision without an appeal', [FIRST, REVISION], ['first rerun']],
  ['a rerun', [FIRST, APPEAL, createInstance('first', 'judgment', true)], ['appeal', 'revision']],
  ['twelve instances', Array(12).fill(FIRST), []],
])('lists the instances that can follow %s', (_title, instances, expected) => {
  const options = getNextInstanceOptions(instances);

  expect(options.map(({ level, isRemitted }) => (isRemitted ? `${level} rerun` : level))).toEqual(
    expected,
  );
});
