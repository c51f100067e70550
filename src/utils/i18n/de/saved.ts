export const saved = {
  save: 'Speichern',
  saveTitle: 'Berechnung speichern',
  titleLabel: 'Titel oder Aktenzeichen',
  titleWriteFailed:
    'Nicht gespeichert. Bitte prüfen Sie den freien Speicher Ihres Geräts und versuchen Sie es erneut.',
  update: 'Aktualisieren',
  saveAsNew: 'Als neue Berechnung speichern',
  saveCopy: 'Als Kopie speichern',
  original: {
    editable:
      '„Aktualisieren“ ersetzt den Stand vom {{date}} mit {{previousTotal}} durch den neuen mit {{total}}.',
    missing:
      'Die ursprüngliche Berechnung wurde gelöscht oder ist nicht lesbar. Diese wird neu gespeichert.',
    locked:
      'Die ursprüngliche Berechnung nutzt PRO und bleibt unverändert. Diese wird neu gespeichert.',
  },
  savedMessage: 'In der Ablage gespeichert',
  updatedMessage: 'Berechnung aktualisiert',
  kind: {
    simple: 'Einfach',
    civil: 'Zivil',
    criminal: 'Strafsache',
    regulatory: 'Bußgeldsache',
    settlementCheck: 'Vergleich',
    customInvoice: 'Freie Rechnung',
  },
  suggestedTitle: {
    simple: '{{rate}}-Gebühr aus {{value}}',
    civil: 'Zivilsache über {{value}}',
    settlementCheck: 'Vergleich, Streitwert {{value}}',
    dated: '{{kind}} vom {{date}}',
  },
  search: 'Titel oder Betrag suchen',
  matchCount_one: '1 Treffer',
  matchCount_other: '{{count}} Treffer',
  sort: 'Sortieren',
  sortOrder: {
    date: 'Neueste zuerst',
    title: 'Titel von A bis Z',
  },
  today: 'Heute',
  yesterday: 'Gestern',
  actions: 'Aktionen',
  rename: 'Umbenennen',
  duplicate: 'Duplizieren',
  copySuffix: '(Kopie)',
  duplicatedMessage: 'Kopie in der Ablage gespeichert',
  duplicateFailed: 'Die Kopie ließ sich nicht speichern.',
  delete: 'Löschen',
  deleted_one: 'Berechnung gelöscht',
  deleted_other: '{{count}} gelöscht, zuletzt:',
  deleteFailed: 'Löschen ist fehlgeschlagen. Die Berechnung bleibt in der Ablage.',
  undo: 'Rückgängig',
  emptyTitle: 'Noch nichts gespeichert',
  emptyMessage:
    'Tippen Sie bei einem Ergebnis auf das Lesezeichen. Die Berechnung bleibt dann auf diesem Gerät, mit ihrem Gebührenrecht und Steuersatz.',
  startCalculation: 'Gebühr berechnen',
  noMatchTitle: 'Keine Treffer',
  noMatchMessage: 'Suchen Sie nach einem Teil des Titels, dem Ergebnis oder dem Streitwert.',
  showAll: 'Alle anzeigen',
  loadFailedTitle: 'Ablage nicht geladen',
  loadFailedMessage:
    'Der Speicher des Geräts ließ sich nicht lesen. An Ihren Berechnungen wurde nichts verändert.',
  unreadable: {
    corrupt_one:
      '1 Berechnung ist beschädigt und lässt sich nicht anzeigen. Sie bleibt unverändert gespeichert.',
    corrupt_other:
      '{{count}} Berechnungen sind beschädigt und lassen sich nicht anzeigen. Sie bleiben unverändert gespeichert.',
    newer_one:
      '1 Berechnung stammt aus einer neueren Version von Streitwerk. Aktualisieren Sie die App, um sie zu öffnen.',
    newer_other:
      '{{count}} Berechnungen stammen aus einer neueren Version von Streitwerk. Aktualisieren Sie die App, um sie zu öffnen.',
  },
  savedOn: 'Gespeichert am {{date}}',
  edit: 'Bearbeiten',
  readOnlyTitle: 'Nur lesbar',
  readOnlyMessage:
    'Diese Berechnung nutzt PRO: {{features}}. Sie können sie weiterhin ansehen, teilen und löschen.',
  changedTotalTitle: 'Das Ergebnis hat sich geändert',
  changedTotalMessage:
    'Diese Version der App rechnet mit denselben Eingaben anders. Angezeigt und geteilt wird das neue Ergebnis.',
  storedTotal: 'Gespeichert',
  recalculatedTotal: 'Neu berechnet',
  missingTitle: 'Nicht mehr vorhanden',
  missingMessage: 'Diese Berechnung wurde gelöscht.',
  storage: {
    unreadableTitle: {
      settings: 'Optionen nicht geladen',
      drafts: 'Letzte Eingaben nicht geladen',
      entitlement: 'Kaufstatus nicht geladen',
    },
    unwrittenTitle: {
      settings: 'Optionen nicht gesichert',
      drafts: 'Eingaben nicht gesichert',
      entitlement: 'Kaufstatus nicht gesichert',
    },
    cause: {
      corrupt: 'Die gespeicherten Daten sind beschädigt.',
      newer: 'Die Daten stammen aus einer neueren Version. Bitte aktualisieren Sie die App.',
      readFailed: 'Der Speicher ließ sich nicht lesen. Bitte starten Sie die App neu.',
      writeFailed: 'Bitte prüfen Sie den freien Speicher Ihres Geräts.',
    },
    consequence: {
      settings: 'Änderungen an den Optionen gelten nur bis zum Beenden der App.',
      drafts: 'Neue Eingaben bleiben nur bis zum Beenden der App erhalten.',
      entitlement: 'Ein Kauf bleibt gültig, wird aber bei jedem Start im Store abgefragt.',
    },
    replace: 'Daten ersetzen',
    replaceTitle: 'Daten ersetzen?',
    replaceMessage: {
      settings:
        'Die nicht lesbaren Optionen werden endgültig durch die jetzt geltenden ersetzt. Ihre Ablage bleibt unverändert.',
      drafts:
        'Die nicht lesbaren Eingaben aller Rechner werden endgültig durch die jetzigen ersetzt. Ihre Ablage bleibt unverändert.',
      entitlement:
        'Der nicht lesbare Kaufstatus wird durch den jetzigen ersetzt. Einen Kauf können Sie jederzeit wiederherstellen.',
    },
  },
};
