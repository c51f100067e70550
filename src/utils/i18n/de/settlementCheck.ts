export const settlementCheck = {
  open: {
    fromCase: 'Aktuellen Fall übernehmen',
    fromCaseDescription: 'Streitwert {{value}}, mit allen Angaben',
    continueDraft: 'Letzte Prüfung fortsetzen',
    blank: 'Leer beginnen',
    blankDescription: 'Eine Instanz, zwei Anwälte',
  },
  role: 'Mandant',
  roles: {
    plaintiff: 'Kläger',
    defendant: 'Beklagter',
  },
  offer: 'Angebot',
  offerPlaceholder: 'Betrag',
  winProbability: 'Erfolgsaussicht',
  ownCostQuota: 'Eigene Kostenquote',
  fraction: 'Rund {{percent}}',
  eachBearsOwnCosts: 'Kosten gegeneinander aufgehoben',
  costRule: 'Kosten im Vergleich',
  eachBearsOwnCostsShort: 'Gegeneinander aufgehoben',
  claim: 'Forderung',
  claimPlaceholder: 'Wie Streitwert',
  claimHint: 'Was der Beklagte zahlt, wenn der Kläger voll gewinnt',
  entries: 'Angaben',
  caption: {
    costs: {
      plaintiff: 'Nur die Kosten, für die Klägerseite',
      defendant: 'Nur die Kosten, für die Beklagtenseite',
    },
    net: {
      plaintiff: 'Ergebnis nach Kosten, Klägerseite',
      defendant: 'Ergebnis nach Kosten, Beklagtenseite',
    },
  },
  verdict: {
    costs: {
      settlement: 'Vergleich günstiger',
      judgment: 'Urteil günstiger',
      tie: 'Kosten gleich hoch',
    },
    net: {
      settlement: 'Vergleich günstiger',
      judgment: 'Urteil günstiger',
      tie: 'Beide gleichwertig',
    },
  },
  enterValue: 'Bitte geben Sie den Streitwert ein.',
  enterOffer: 'Bitte ergänzen Sie das Angebot.',
  withoutOffer: 'Ohne Angebot zählen nur die Kosten.',
  judgment: 'Urteil',
  expectedJudgment: 'Urteil (Erwartungswert)',
  settlement: 'Vergleich',
  costsNote: 'Kosten {{amount}}',
  breakEvenOffer: {
    plaintiff: 'Vergleich lohnt sich ab {{amount}}.',
    defendant: 'Vergleich lohnt sich bis {{amount}}.',
  },
  negativeBreakEvenOffer: {
    plaintiff: 'Vergleich lohnt sich auch ohne Zahlung.',
    defendant: 'Vergleich lohnt sich bei keinem Betrag.',
  },
  breakEvenProbability: {
    costs: {
      judgmentAbove: 'Über {{percent}} Erfolgsaussicht kostet das Urteil weniger.',
      settlementBelow: 'Unter {{percent}} Erfolgsaussicht kostet der Vergleich weniger.',
      settlementAlwaysBetter: 'Der Vergleich kostet bei jeder Erfolgsaussicht weniger.',
      judgmentAlwaysBetter: 'Das Urteil kostet bei jeder Erfolgsaussicht weniger.',
      none: 'Beide kosten bei jeder Erfolgsaussicht gleich viel.',
    },
    net: {
      judgmentAbove: 'Über {{percent}} Erfolgsaussicht ist das Urteil günstiger.',
      settlementBelow: 'Unter {{percent}} Erfolgsaussicht ist der Vergleich günstiger.',
      settlementAlwaysBetter: 'Der Vergleich ist bei jeder Erfolgsaussicht günstiger.',
      judgmentAlwaysBetter: 'Das Urteil ist bei jeder Erfolgsaussicht günstiger.',
      none: 'Beide sind bei jeder Erfolgsaussicht gleichwertig.',
    },
  },
  contraryCosts: {
    settlement:
      'Nach den Kosten allein wäre der Vergleich um {{amount}} günstiger. Mit der Zahlung liegt das Urteil vorn.',
    judgment:
      'Nach den Kosten allein wäre das Urteil um {{amount}} günstiger. Mit der Zahlung liegt der Vergleich vorn.',
  },
  chart: {
    title: {
      costs: 'Kosten nach Erfolgsaussicht',
      net: 'Ergebnis nach Erfolgsaussicht',
    },
    description:
      'Diagramm. Urteil: {{lost}} bei 0 %, {{judgment}} bei {{percent}} und {{won}} bei 100 % Erfolgsaussicht. Vergleich: stets {{settlement}}.',
  },
  burdens: {
    title: 'Kosten des Mandanten',
    lost: 'Bei Niederlage',
    won: 'Bei Sieg',
    settled: 'Bei Vergleich',
    difference: {
      settlement: 'Vergleich kostet weniger',
      judgment: 'Urteil kostet weniger',
      tie: 'Unterschied',
    },
  },
  net: {
    title: 'Ergebnis nach Kosten',
    expectedPayment: 'Erwartete Zahlung',
    expectedCosts: 'Erwartete Kosten',
    judgmentResult: 'Ergebnis des Urteils',
    settlementResult: 'Ergebnis des Vergleichs',
    settlementPayment: 'Zahlung im Vergleich',
    settlementCosts: 'Kosten im Vergleich',
    difference: {
      settlement: 'Vorteil des Vergleichs',
      judgment: 'Vorteil des Urteils',
      tie: 'Unterschied',
    },
  },
  case: {
    title: 'Zugrunde gelegter Fall',
    hint: 'Weitere Instanzen und Optionen stellen Sie unter „Zivilrecht“ ein und übernehmen den Fall von dort.',
    problem: 'Der übernommene Fall passt nicht zu Ihren Angaben',
    problemRemedy: 'Ändern Sie dazu den Fall unter „Zivilrecht“ und übernehmen Sie ihn erneut.',
    openEnding: 'Urteil oder Vergleich',
    value: 'Wert {{value}}',
    hearings_one: '1 Termin',
    hearings_other: '{{count}} Termine',
    businessFee: 'Geschäftsgebühr {{rate}}',
    awardedValue: 'Bei Sieg zugesprochen aus {{value}}',
    outlays: 'Auslagen des Gerichts {{amount}}',
    court: 'Verfahren',
    side: {
      own: 'Eigene Seite',
      opponent: 'Gegenseite',
    },
    withLawyer: 'Mit Anwalt',
    withoutLawyer: 'Ohne Anwalt',
    persons: '{{personCount}} Personen',
  },
  exclusions:
    'Zinsen, eine Insolvenz des Gegners und weitere Rechtsmittel sind nicht berücksichtigt.',
};
