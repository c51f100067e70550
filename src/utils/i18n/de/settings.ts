export const settings = {
  status: {
    free: {
      title: 'Basisversion',
      message: 'PRO {{dayCount}} Tage kostenlos testen',
    },
    trial: {
      title: 'PRO im Test',
    },
    trialExpired: {
      title: 'Basisversion',
      message: 'Testphase beendet. PRO freischalten',
    },
    pro: {
      title: 'Streitwerk PRO',
      message: 'Dauerhaft freigeschaltet',
    },
  },
  defaults: 'Vorgaben für Berechnungen',
  currentLaw: 'Immer aktuell',
  vat: {
    label: 'Umsatzsteuer',
    hint: 'Gespeicherte Berechnungen behalten ihr Gebührenrecht und ihren Steuersatz.',
    other: 'Anderer',
    sheetTitle: 'Anderer Steuersatz',
    field: 'Steuersatz',
    placeholder: 'z. B. 7,5',
    current: 'Bis Sie einen neuen Satz übernehmen, gelten {{percent}}.',
    apply: 'Übernehmen',
  },
  display: 'Darstellung',
  theme: {
    label: 'Farbschema',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: {
    label: 'Sprache',
    system: 'System',
    de: 'Deutsch',
    en: 'English',
  },
  information: 'Informationen',
  helpLibrary: 'Hilfe und Erläuterungen',
  about: 'Über Streitwerk',
};
