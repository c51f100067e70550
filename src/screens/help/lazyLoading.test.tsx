import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

function isEvaluated(assetPath: string) {
  return Object.keys(require.cache).some(modulePath =>
    modulePath.includes(`/assets/${assetPath}/`),
  );
}

// One test in a file of its own, because an evaluated module stays in the cache.
test('texts are evaluated only when help opens, and only in the interface language', async () => {
  const listEvaluatedAssets = () => ['help/de', 'help/en', 'schedules'].filter(isEvaluated);

  await renderApp();
  const atStart = listEvaluatedAssets();
  await fillField('Gegenstandswert', '12.500');
  const afterCalculation = listEvaluatedAssets();
  await pressControl('Hilfe zu Gegenstandswert');

  expect({ atStart, afterCalculation, afterHelp: listEvaluatedAssets() }).toEqual({
    atStart: [],
    afterCalculation: [],
    afterHelp: ['help/de'],
  });
});
