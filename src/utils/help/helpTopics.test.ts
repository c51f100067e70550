import { listCaseCalculations, listLines } from '../../../test/fixtures/caseLines';
import { findProFeatures } from '../billing/proFeatures';
import { HELP_IDS_BY_TOPIC } from './helpIds';
import { findHelpProFeature, HELP_TOPICS } from './helpTopics';

test('the articles of four topics are PRO', () => {
  const proTopics = HELP_TOPICS.filter(topic => HELP_IDS_BY_TOPIC[topic].every(findHelpProFeature));
  expect(proTopics).toEqual(['civilOptions', 'settlementCheck', 'defence', 'procedures']);
});

test('the articles of the other topics are free', () => {
  const freeTopics = HELP_TOPICS.filter(
    topic => !HELP_IDS_BY_TOPIC[topic].some(findHelpProFeature),
  );
  expect(freeTopics).toEqual(['basics', 'civil', 'allocation', 'app']);
});

test('every line of a free calculation has a free article', () => {
  const proHelpIds = listCaseCalculations()
    .filter(({ calculation }) => findProFeatures(calculation).length === 0)
    .flatMap(({ calculation }) => listLines(calculation))
    .map(line => line.helpId)
    .filter(findHelpProFeature);
  expect(proHelpIds).toEqual([]);
});
