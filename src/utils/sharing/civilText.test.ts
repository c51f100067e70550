import { createQuotaRule, parseCivilCalculation } from '../../../test/fixtures/civilCalculations';
import { createI18n, type Language } from '../i18n/createI18n';
import { formatCalculationText } from './calculationText';

// On 10,000 € under the 2025 law the 1.0 fee is 652.00 (§ 13 RVG), 374.00 (§ 49 RVG) and 283.00
// (§ 34 GKG).

const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };

function formatCase(input: object, language: Language = 'de') {
  const { text } = formatCalculationText(parseCivilCalculation(input), createI18n(language).t);
  return text.replace(/\u00A0/g, ' ');
}

test('a judgment with a quota reads as facts, invoices and allocation', () => {
  const instances = [{ ...FIRST, costRule: createQuotaRule(1, 3) }];

  expect(formatCase({ instances })).toBe(`Kostenaufstellung Zivilprozess
Gebührenrecht ab 01.06.2025

Streitwert: 10.000,00 €
Mandant: Kläger
Gegner: Beklagter
1. Instanz: Urteil, 1 Termin

1. INSTANZ · URTEIL: 4.776,00 €

Eigener Anwalt
- VV 3100 Verfahrensgebühr (1,3 aus 10.000,00 €): 847,60 €
- VV 3104 Terminsgebühr (1,2 aus 10.000,00 €): 782,40 €
- VV 7002 Auslagenpauschale (20 %, max. 20,00 €): 20,00 €
- VV 7008 Umsatzsteuer (19 % aus 1.650,00 €): 313,50 €
Summe: 1.963,50 €

Gegnerischer Anwalt
- VV 3100 Verfahrensgebühr (1,3 aus 10.000,00 €): 847,60 €
- VV 3104 Terminsgebühr (1,2 aus 10.000,00 €): 782,40 €
- VV 7002 Auslagenpauschale (20 %, max. 20,00 €): 20,00 €
- VV 7008 Umsatzsteuer (19 % aus 1.650,00 €): 313,50 €
Summe: 1.963,50 €

Gericht
- KV 1210 Gerichtsgebühr (3,0 aus 10.000,00 €): 849,00 €
Summe: 849,00 €

GESAMTKOSTEN: 4.776,00 €
Eigener Anwalt: 1.963,50 €
Gegnerischer Anwalt: 1.963,50 €
Gericht: 849,00 €
Enthaltene Umsatzsteuer: 627,00 €

KOSTENVERTEILUNG
Belastung des Mandanten: 1.592,00 €
Was bleibt, wenn alle Zahlungen geleistet sind.

Jetzt fällig (Gerichtsgebühr bei Einreichung): 849,00 €

Belastung je nach Ausgang
- Gewonnen: 0,00 €
- Verloren: 4.776,00 €
- Vergleich: 2.880,88 €
Nur Kosten, ohne Hauptforderung. Beim Vergleich: Kosten gegeneinander aufgehoben.

AUSGLEICHUNG NACH § 106 ZPO · 1. INSTANZ
Kostenregel: Kläger (Mandant) 1/3, Beklagter (Gegner) 2/3.

Gerichtskosten
- Insgesamt: 849,00 €
- Anteil Kläger (Mandant, 1/3): 283,00 €
- Anteil Beklagter (Gegner, 2/3): 566,00 €
- Vorschuss Kläger (Mandant): 849,00 €
- Überschuss (über dem eigenen Anteil): 566,00 €
- Beklagter erstattet (auf seinen Anteil verrechnet): 566,00 €

Anwaltskosten
- Kosten Kläger (Mandant): 1.963,50 €
- Kosten Beklagter (Gegner): 1.963,50 €
- Insgesamt: 3.927,00 €
- Anteil Beklagter (Gegner, 2/3): 2.618,00 €
- Abzüglich eigener Kosten: −1.963,50 €
- Beklagter erstattet (Gegner an Mandanten): 654,50 €

Ergebnis
- Gerichtskosten: 566,00 €
- Anwaltskosten: 654,50 €

Beklagter erstattet (Gegner an Mandanten): 1.220,50 €

ZAHLUNGEN DES MANDANTEN
- Eigener Anwalt im Verfahren: 1.963,50 €
- Vorschüsse an das Gericht: 849,00 €
- Erstattung vom Gegner: −1.220,50 €
Belastung des Mandanten: 1.592,00 €`);
});

test.each([
  ['several clients', { own: { clientCount: 3 } }, 'Mandant: Kläger, 3 Personen'],
  ['the defendant role', { clientRole: 'defendant' }, 'Mandant: Beklagter'],
  [
    'an unrepresented opponent',
    { opponent: { hasLawyer: false } },
    'Gegner: Beklagter, ohne Anwalt',
  ],
  ['own legal aid', { own: { hasLegalAid: true } }, 'Mandant: Kläger, Prozesskostenhilfe'],
  [
    'opposing legal aid',
    { opponent: { hasLegalAid: true } },
    'Gegner: Beklagter, Prozesskostenhilfe',
  ],
  [
    'the legal aid difference',
    { own: { hasLegalAid: true } },
    'Differenz zur Regelvergütung: 827,05 €',
  ],
  ['own input tax', { own: { isInputTaxDeductible: true } }, '- Vorsteuerabzug: −313,50 €'],
  [
    'opposing input tax',
    { opponent: { isInputTaxDeductible: true } },
    '- Kosten Beklagter (Gegner, netto wegen Vorsteuerabzug): 1.650,00 €',
  ],
  [
    'an additional value',
    { instances: [{ ...FIRST, ending: 'settlement', extraSettlementValueCents: 500_000 }] },
    '1. Instanz: Vergleich, Mehrwert 5.000,00 €, 1 Termin',
  ],
  [
    'a partial settlement',
    { instances: [{ ...FIRST, ending: 'settlement', settledValueCents: 400_000 }] },
    '1. Instanz: Vergleich, Teilvergleich über 4.000,00 €, 1 Termin',
  ],
  [
    'a substitute',
    { instances: [{ ...FIRST, hasSubstitute: true }] },
    '1. Instanz: Urteil, 1 Termin, Terminsvertreter',
  ],
  [
    'VV 1010',
    { instances: [{ ...FIRST, hearingCount: 4, hasExtensiveEvidence: true }] },
    '- VV 1010 Zusatzgebühr Beweisaufnahme (0,3 aus 10.000,00 €): 195,60 €',
  ],
  [
    'a remittal',
    { instances: [FIRST, APPEAL, { ...FIRST, isRemitted: true }] },
    '1. Instanz nach Zurückverweisung: Urteil, 1 Termin',
  ],
  [
    'travel',
    { instances: [{ ...FIRST, travel: { distanceKm: 100, absenceHours: 3 } }] },
    '1. Instanz: Urteil, 1 Termin, Reisekosten',
  ],
  [
    'a payment order',
    { paymentOrder: { hasEnforcementOrder: true } },
    'Mahnverfahren: mit Vollstreckungsbescheid',
  ],
  ['the labour court', { courtBranch: 'labour' }, 'Verfahrensart: Arbeitsgericht'],
  ['the online procedure', { courtBranch: 'online' }, 'Verfahrensart: Online-Verfahren'],
  [
    'older law',
    { instances: [{ ...FIRST, lawVersions: { own: '2013-08-01' } }] },
    'Eigener Anwalt (Gebührenrecht ab 01.08.2013)',
  ],
])('has a line for %s', (_title, input, expectedLine) => {
  expect(formatCase(input).split('\n')).toContain(expectedLine);
});

test('the English text keeps the German amount format', () => {
  expect(formatCase({}, 'en').split('\n')).toContain('The client’s cost risk: 4.776,00 €');
});
