import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { getField } from '../../../test/screenQueries';
import { advanceTime, fillField, openTab, pressControl } from '../../../test/userActions';

const queryHeading = (name: string | RegExp) => screen.queryByRole('heading', { name });

describe('the article of a field', () => {
  beforeEach(async () => {
    await renderApp();
    await fillField('Gegenstandswert', '5000');
    await pressControl('Hilfe zu Gegenstandswert');
  });

  test('has a summary', () => {
    expect(screen.getByText(/^Der Streitwert ist der Geldwert/)).toBeOnTheScreen();
  });

  test('has a worked example', () => {
    expect(screen.getByLabelText('Streitwert, 10.000,00 €')).toBeOnTheScreen();
  });

  test('names its provisions', () => {
    expect(screen.getByText('§ 23 Abs. 1 RVG')).toBeOnTheScreen();
  });

  test('opens a related article', async () => {
    await pressControl('Gebührensatz');
    expect(queryHeading('Gebührensatz')).toBeOnTheScreen();
  });

  test('is shown again after going back from a related article', async () => {
    await pressControl('Gebührensatz');
    await pressControl('Zurück');
    expect(queryHeading('Streitwert')).toBeOnTheScreen();
  });

  test('leaves the input as it was', async () => {
    await pressControl('Zurück');
    expect(getField('Gegenstandswert')).toHaveDisplayValue('5.000');
  });
});

test('the article is in the interface language', async () => {
  await renderApp({ languageTag: 'en-US' });
  await pressControl('Help on Value in dispute');
  expect(queryHeading('Value in dispute')).toBeOnTheScreen();
});

describe('a cost line', () => {
  async function openAllowanceLine(account?: 'pro') {
    await renderApp({ account });
    await fillField('Gegenstandswert', '5000');
    await pressControl('Auslagenpauschale');
  }

  test('shows its own steps and ends in its amount', async () => {
    await openAllowanceLine();
    const rows = screen.getAllByLabelText(/^(Gebühren vor Anrechnung|Davon|Höchstbetrag|Betrag)\b/);
    expect(rows.map(row => row.props['aria-label'].replace(/\s/g, ' '))).toEqual([
      'Gebühren vor Anrechnung, 460,85 €',
      'Davon 20 %, 92,17 €',
      'Höchstbetrag, 20,00 €',
      'Betrag, 20,00 €',
    ]);
  });

  test('links to its schedule entry with PRO', async () => {
    await openAllowanceLine('pro');
    await pressControl('VV 7002 nachschlagen');
    expect(queryHeading(/7002/)).toBeOnTheScreen();
  });

  test('links to the Paywall without PRO', async () => {
    await openAllowanceLine();
    await pressControl('VV 7002 nachschlagen, PRO');
    expect(screen.getByRole('button', { name: /wiederherstellen/ })).toBeOnTheScreen();
  });
});

describe('an article on a PRO function', () => {
  async function openLabourCourtArticle(account?: 'pro') {
    await renderApp({ account });
    await pressControl('Hilfe zu Gegenstandswert');
    await pressControl('Streitwert ermitteln');
    await pressControl('Arbeitsgericht');
  }

  test('shows only its title and the offer without PRO', async () => {
    await openLabourCourtArticle();
    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      'Hilfe',
      'Arbeitsgericht',
      'Weiterlesen mit PRO',
    ]);
  });

  test('leads to the Paywall without PRO', async () => {
    await openLabourCourtArticle();
    await pressControl('PRO freischalten');
    expect(screen.getByRole('button', { name: /wiederherstellen/ })).toBeOnTheScreen();
  });

  test('is complete with PRO', async () => {
    await openLabourCourtArticle('pro');
    expect(queryHeading('Beispiel')).toBeOnTheScreen();
  });
});

test('a line keeps its computation above the offer after the trial ends', async () => {
  const { clock } = await renderApp({ account: 'trial' });
  await openTab('Criminal');
  await pressControl('Aufstellung');
  await pressControl('VV 4100');
  clock.advanceDays(8);
  // The trial is checked once a minute.
  await advanceTime(60_000);
  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Hilfe',
    'So entsteht der Betrag',
    'Grundgebühr',
    'Weiterlesen mit PRO',
  ]);
});
