import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { getButton, getHeadline, queryButton } from '../../../test/screenQueries';
import {
  advanceTime,
  fillField,
  openTab,
  pressControl,
  selectLawVersion,
  typeQuery,
} from '../../../test/userActions';

async function openSchedules(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({ account: 'pro', ...options });
  await openTab('Schedules');
  return services;
}

async function openEntry(reference: string) {
  const services = await openSchedules();
  await typeQuery(reference);
  await pressControl(reference);
  return services;
}

describe('the list', () => {
  test('starts with the first part of the VV', async () => {
    await openSchedules();
    expect(getButton('VV 1000, Einigungsgebühr, 1,5')).toBeOnTheScreen();
  });

  test('switches to the KV', async () => {
    await openSchedules();
    await pressControl('Gericht · KV GKG', 'tab');
    expect(getButton('KV 1100')).toBeOnTheScreen();
  });

  test('offers every part in the outline', async () => {
    await openSchedules();
    await pressControl('Gliederung');
    expect(screen.getByText('Teil 7 · Nr. 7000 bis 7008')).toBeOnTheScreen();
  });

  test('finds "KV 1210" while the VV is selected', async () => {
    await openSchedules();
    await typeQuery('KV 1210');
    expect(getButton('KV 1210')).toBeOnTheScreen();
  });

  test('shows the amounts of the selected law version', async () => {
    await openSchedules();
    await typeQuery('7003');
    await selectLawVersion('Ab 08/2013');
    expect(getButton('VV 7003')).toHaveTextContent(/0,30\s€/);
  });

  test('says how to search if nothing matches', async () => {
    await openSchedules();
    await typeQuery('Zauberspruch');
    expect(screen.getByText(/Suchen Sie mit weniger Wörtern/)).toBeOnTheScreen();
  });

  test('leads to the hits in the other schedule', async () => {
    await openSchedules();
    await typeQuery('8210');
    await pressControl(/Treffer im KV/);
    expect(getButton('KV 8210')).toBeOnTheScreen();
  });

  test('leads to the hits in another law version', async () => {
    await openSchedules();
    await selectLawVersion('Ab 01/2021');
    await typeQuery('KV 1217');
    await pressControl(/Treffer im KV GKG · Ab 06\/2025/);
    expect(getButton('KV 1217')).toBeOnTheScreen();
  });

  test('says in English that the texts are German', async () => {
    await openSchedules({ languageTag: 'en-US' });
    expect(screen.getByText(/in German only/)).toBeOnTheScreen();
  });

  test('locks when the trial ends', async () => {
    const { clock } = await openSchedules({ account: 'trial' });
    clock.advanceDays(8);
    await advanceTime(60_000);
    expect(screen.queryByRole('searchbox')).toBeNull();
  });
});

// Expected fees: the rate times the 1.0 fee of Anlage 2 RVG, § 49 RVG or Anlage 2 GKG.
describe('an entry', () => {
  test('shows its rate before a value is entered', async () => {
    await openEntry('VV 3100');
    expect(getHeadline()).toHaveTextContent('1,3');
  });

  test('shows the fee on a value', async () => {
    await openEntry('VV 3100');
    await fillField('Gegenstandswert', '5.000');
    expect(getHeadline()).toHaveTextContent('460,85 €');
  });

  test('shows the § 49 fee', async () => {
    await openEntry('VV 3100');
    await fillField('Gegenstandswert', '5.000');
    expect(screen.getByLabelText('PKH (§ 49), 414,70 €')).toBeOnTheScreen();
  });

  test('compares the fee across law versions', async () => {
    await openEntry('VV 3100');
    await fillField('Gegenstandswert', '5.000');
    expect(
      screen.getByLabelText(
        '1,3-Gebühr, Ab 08/2013: 393,90 €, Ab 01/2021: 434,20 €, Ab 06/2025: 460,85 €',
      ),
    ).toBeOnTheScreen();
  });

  test.each(['0,5-Gebühr, 177,25 €', '1,3-Gebühr, 460,85 €', '2,5-Gebühr, 886,25 €'])(
    'with a rate range shows %s',
    async expectedLabel => {
      await openEntry('VV 2300');
      await fillField('Gegenstandswert', '5.000');
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('applies its own minimum', async () => {
    await openEntry('KV 1100');
    await fillField('Streitwert', '500');
    expect(getHeadline()).toHaveTextContent('38,00 €');
  });

  test('that only raises another fee has no value field', async () => {
    await openEntry('VV 1008');
    expect(screen.queryByLabelText('Gegenstandswert')).toBeNull();
  });

  test('names the cause of an invalid value', async () => {
    await openEntry('VV 3100');
    await fillField('Gegenstandswert', '31.000.000');
    expect(screen.getByRole('alert')).toHaveTextContent(/30/);
  });

  test('shows its amount note', async () => {
    await openEntry('VV 7003');
    expect(screen.getByText('je Kilometer')).toBeOnTheScreen();
  });

  test('limits the maximum of a derived fee to amount ranges', async () => {
    await openEntry('VV 3335');
    expect(
      screen.getByLabelText('Höchstbetrag, nur bei Betragsrahmen, 550,00 €'),
    ).toBeOnTheScreen();
  });

  test('says so if the selected law version lacks it', async () => {
    await openEntry('KV 1216');
    await selectLawVersion('Ab 01/2021');
    expect(screen.getByText(/in der gewählten Fassung nicht/)).toBeOnTheScreen();
  });

  test('hides a related entry that the law version lacks', async () => {
    await openEntry('KV 1210');
    await selectLawVersion('Ab 01/2021');
    expect(queryButton('KV 1216')).toBeNull();
  });

  test('opens a related entry', async () => {
    await openEntry('VV 3100');
    await pressControl('VV 3104');
    expect(
      screen.getByRole('heading', { name: 'Terminsgebühr, erster Rechtszug' }),
    ).toBeOnTheScreen();
  });

  test('copies its citation', async () => {
    const { clipboard } = await openEntry('VV 3100');
    await pressControl('Nummer kopieren');
    expect(clipboard.copyText).toHaveBeenCalledWith('Nr.\u00A03100 VV RVG');
  });
});

describe('the value tables', () => {
  test('start with the lowest bracket of § 13 RVG', async () => {
    await openSchedules();
    await pressControl('Gebührentabellen');
    expect(
      screen.getByLabelText('bis 500 €, 1,0-Gebühr 51,50 €, 1,3-Gebühr 66,95 €'),
    ).toBeOnTheScreen();
  });

  test('give the court fee of a value above 500,000 €', async () => {
    await openSchedules();
    await pressControl('Gebührentabellen');
    await pressControl('§ 34 GKG', 'tab');
    await fillField('Zum Wert springen', '600.000');
    // § 34 Abs. 1 GKG: 4,138 € and two steps of 210 €.
    expect(screen.getByText('1,0-Gebühr: 4.558,00 €')).toBeOnTheScreen();
  });
});
