export const pro = {
  feature: {
    criminal: 'Straf- und Bußgeldsachen',
    settlementCheck: 'Vergleichsrechner',
    customInvoice: 'Freie Rechnung',
    extraSettlementValue: 'Mehrvergleich',
    legalAid: 'Prozesskostenhilfe',
    inputTaxDeduction: 'Vorsteuerabzug',
    substitute: 'Terminsvertreter',
    extensiveEvidence: 'Zusatzgebühr und mehr als drei Termine',
    remittal: 'Zurückverweisung',
    travel: 'Reisekosten',
    paymentOrder: 'Mahnverfahren',
    labourCourt: 'Arbeitsgericht',
    onlineProcedure: 'Online-Verfahren',
    olderLaw: 'Älteres Gebührenrecht',
    schedules: 'VV RVG und KV GKG',
  },
  unlock: 'PRO freischalten',
  removeOptions: 'Optionen entfernen',
  removeOptionsTitle: 'PRO-Optionen entfernen?',
  removeOptionsMessage: 'Ihre Angaben zu diesen Optionen werden verworfen: {{features}}.',
  removeDefaultLawMessage: 'Auch die Vorgabe in den Optionen wechselt zum aktuellen Gebührenrecht.',
  lockedDraftTitle: 'Dieser Entwurf nutzt PRO',
  lockedDraftMessage:
    'Enthalten: {{features}}. Schalten Sie PRO frei, oder entfernen Sie diese Optionen; die Summe kann sich dadurch ändern.',
  lockedMessage:
    'Diese Funktion gehört zu PRO. Ihre Eingaben und gespeicherten Berechnungen bleiben erhalten.',
};
