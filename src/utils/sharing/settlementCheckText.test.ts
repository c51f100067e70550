import * as v from 'valibot';
import { createQuotaRule } from '../../../test/fixtures/civilCalculations';
import { settlementCheckCalculationSchema } from '../fees/settlementCheck/settlementCheckInput';
import { createI18n } from '../i18n/createI18n';
import { formatSettlementCheck } from './settlementCheckText';

// Expected amounts: test/cases/settlement-check.json.

const { t } = createI18n('de');

/** 10,000 € at 50 %, each side bearing its own costs, with `input` and `civil` merged over it. */
function listLines(input: object, civil: object = {}) {
  const calculation = v.parse(settlementCheckCalculationSchema, {
    kind: 'settlementCheck',
    lawVersion: '2025-06-01',
    input: {
      civil: {
        disputeValueCents: 1_000_000,
        instances: [{ level: 'first', ending: 'judgment' }],
        ...civil,
      },
      winProbabilityPercent: 50,
      settlementCostRule: { kind: 'eachBearsOwnCosts' },
      ...input,
    },
  });
  return formatSettlementCheck(calculation, t)
    .flat()
    .map(line => line.replace(/\s/g, ' '));
}

test('contains the verdict, the inputs, the amounts, the case and the exclusions', () => {
  expect(listLines({ offerCents: 700_000 })).toEqual([
    'Ergebnis nach Kosten, Klägerseite: Vergleich günstiger',
    'Vergleich lohnt sich ab 5.492,88 €.',
    'Über 60,2 % Erfolgsaussicht ist das Urteil günstiger.',
    'Nach den Kosten allein wäre das Urteil um 492,88 € günstiger. Mit der Zahlung liegt der Vergleich vorn.',
    'ANGABEN',
    'Mandant: Kläger',
    'Streitwert: 10.000,00 €',
    'Angebot: 7.000,00 €',
    'Erfolgsaussicht: 50 %',
    'Kosten im Vergleich: Gegeneinander aufgehoben',
    'KOSTEN DES MANDANTEN',
    '- Bei Niederlage: 4.776,00 €',
    '- Bei Sieg: 0,00 €',
    '- Urteil (Erwartungswert): 2.388,00 €',
    '- Bei Vergleich: 2.880,88 €',
    'Urteil kostet weniger: 492,88 €',
    'ERGEBNIS NACH KOSTEN',
    '- Erwartete Zahlung: 5.000,00 €',
    '- Erwartete Kosten: −2.388,00 €',
    'Ergebnis des Urteils: 2.612,00 €',
    '- Zahlung im Vergleich: 7.000,00 €',
    '- Kosten im Vergleich: −2.880,88 €',
    'Ergebnis des Vergleichs: 4.119,12 €',
    'Vorteil des Vergleichs: 1.507,12 €',
    'ZUGRUNDE GELEGTER FALL',
    '1. Instanz: Urteil oder Vergleich · Wert 10.000 € · 1 Termin',
    'Eigene Seite: Mit Anwalt',
    'Gegenseite: Mit Anwalt',
    'Zinsen, eine Insolvenz des Gegners und weitere Rechtsmittel sind nicht berücksichtigt.',
  ]);
});

test('labels the verdict as costs only without an offer', () => {
  expect(listLines({})[0]).toBe('Nur die Kosten, für die Klägerseite: Urteil günstiger');
});

test.each([
  ['plaintiff', 0, 'Vergleich lohnt sich auch ohne Zahlung.'],
  ['defendant', 100, 'Vergleich lohnt sich bei keinem Betrag.'],
])(
  'puts the negative break-even offer of a %s into words',
  (clientRole, winProbabilityPercent, expected) => {
    expect(listLines({ winProbabilityPercent }, { clientRole })).toContain(expected);
  },
);

test.each([
  [{ offerCents: 1_500_000 }, 'Der Vergleich ist bei jeder Erfolgsaussicht günstiger.'],
  [
    { offerCents: 0, settlementCostRule: createQuotaRule(100) },
    'Das Urteil ist bei jeder Erfolgsaussicht günstiger.',
  ],
  [
    { settlementCostRule: createQuotaRule(0) },
    'Unter 100 % Erfolgsaussicht kostet der Vergleich weniger.',
  ],
])('puts the break-even probability of %j into words', (input, expected) => {
  expect(listLines(input)).toContain(expected);
});

test('names the own share of a defendant', () => {
  expect(
    listLines({ settlementCostRule: createQuotaRule(2, 3) }, { clientRole: 'defendant' }),
  ).toContain('Eigene Kostenquote: 1/3');
});
