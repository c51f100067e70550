export const paywall = {
  headline: 'Jede Gebühr.\nJede Instanz.',
  tagline: 'Einmal kaufen. Kein Abo, kein Konto.',
  ownedTagline: 'Vielen Dank für Ihren Kauf.',
  benefit: {
    criminal: 'Straf- und Bußgeldsachen',
    settlementCheck: 'Vergleichsrechner',
    civil: 'Zivilprozess komplett',
    procedures: 'Weitere Verfahren',
    customInvoice: 'Freie Rechnung',
    olderLaw: 'Älteres Gebührenrecht',
    schedules: 'VV RVG und KV GKG',
    help: 'Hilfe zu PRO',
  },
  description: {
    criminal: 'Wahl- und Pflichtverteidigung, Einziehung',
    settlementCheck: 'Urteil oder Vergleich, mit Schwellenwert',
    customInvoice: 'Gebühren selbst zusammenstellen',
    olderLaw: 'Für Aufträge vor 2021',
    schedules: 'Alle Nummern, durchsuchbar',
    help: 'Erläuterungen zu jeder PRO-Funktion',
  },
  startTrial: '{{dayCount}} Tage kostenlos testen',
  purchase: 'Dauerhaft freischalten',
  restore: 'Kauf wiederherstellen',
  trialTerms:
    'Der Test ist kostenlos und endet nach {{dayCount}} Tagen von selbst. Danach sind die PRO-Funktionen gesperrt; gespeicherte Berechnungen bleiben lesbar.',
  trialStarted: 'Ihre Testphase hat begonnen',
  unlocked: 'PRO ist freigeschaltet',
  trialDaysLeft: 'Testphase: noch {{dayCount}} Tage',
  trialLastDay: 'Testphase: letzter Tag',
  trialRunning: 'Sie endet von selbst. Gespeicherte PRO-Berechnungen bleiben danach lesbar.',
  notice: {
    owned: {
      title: 'PRO ist dauerhaft freigeschaltet',
      message: 'Alle Funktionen stehen Ihnen auch offline zur Verfügung.',
    },
    trialUsed: {
      title: 'Ihre Testphase ist beendet',
      message:
        'Sie ist einmal je Store-Konto möglich. Gespeicherte PRO-Berechnungen bleiben lesbar.',
    },
    pending: {
      title: 'Der Kauf ist noch nicht bestätigt',
      message: 'PRO wird freigeschaltet, sobald der Store die Zahlung oder Freigabe meldet.',
    },
    disconnected: {
      title: 'Sie sind offline',
      message: 'Zum Testen, Kaufen und Wiederherstellen brauchen Sie eine Verbindung.',
    },
    offline: {
      title: 'Store nicht erreichbar, bitte erneut versuchen',
      message: 'Prüfen Sie Ihre Internetverbindung.',
    },
    timeout: {
      title: 'Der Store antwortet nicht',
      message: 'Ein bereits bezahlter Kauf geht dadurch nicht verloren.',
    },
    failed: {
      title: 'Die Anfrage ist fehlgeschlagen',
      message: 'Prüfen Sie, ob Sie im Store angemeldet sind.',
    },
    refused: {
      title: 'Der Store hat den Kauf abgelehnt',
      message: 'Prüfen Sie Zahlungsart und Kaufbeschränkungen Ihres Store-Kontos.',
    },
    cancelled: {
      title: 'Vorgang abgebrochen',
      message: 'Es wurde nichts abgebucht.',
    },
    nothingToRestore: {
      title: 'Kein Kauf gefunden',
      message: 'Melden Sie sich im Store mit dem Konto an, mit dem Sie PRO gekauft haben.',
    },
  },
};
