export const about = {
  title: 'Über Streitwerk',
  appName: 'Streitwerk',
  tagline: 'Anwalts- und Gerichtskosten nach RVG und GKG',
  version: 'Version',
  lawStatus: 'Rechtsstand',
  disclaimerTitle: 'Keine Rechtsberatung',
  disclaimer:
    'Die Ergebnisse sind Berechnungen nach Ihren Angaben und keine Rechtsberatung. Prüfen Sie sie, bevor Sie abrechnen oder einen Antrag stellen.',
  authorship:
    'Die Hilfetexte und die Zusammenfassungen zu VV RVG und KV GKG hat ein KI-Sprachmodell verfasst. Sie sind nicht anwaltlich geprüft; maßgeblich ist der Gesetzestext.',
  privacy: {
    title: 'Datenschutz',
    headline: 'Streitwerk erhebt keine Daten',
    summary:
      'Es gibt kein Konto, keinen Server, keine Werbung und keine Nutzungsanalyse. Die App sendet nichts an ihren Anbieter.',
    section: {
      storage: {
        title: 'Speicherung auf dem Gerät',
        text: 'Ihre Eingaben, gespeicherten Berechnungen und Einstellungen sowie Ihr Kaufstatus liegen im Speicher der App auf diesem Gerät. Eine Berechnung verlässt die App nur, wenn Sie sie teilen oder kopieren.',
      },
      backup: {
        title: 'Keine Sicherung',
        text: 'Gespeicherte Berechnungen werden nicht gesichert, auch nicht im Cloud-Backup des Geräts. Bei Verlust oder Wechsel des Geräts gehen sie verloren. Teilen Sie wichtige Berechnungen als Text in Ihre Akte.',
      },
      deletion: {
        title: 'Löschen',
        text: 'Einzelne Berechnungen löschen Sie in der Ablage. Wenn Sie die App deinstallieren, werden alle Eingaben, Berechnungen und Einstellungen gelöscht.',
      },
      billing: {
        title: 'Kauf im Store',
        text: 'Den Kauf von PRO wickelt der Store Ihres Geräts nach seinen eigenen Datenschutzbestimmungen ab. Die App fragt dort Preis und Kaufstatus ab, auch beim Start, und speichert eine Kaufkennung und die Zeiten des Tests. Ihren Namen und Ihre Zahlungsdaten erhält sie nicht.',
      },
      blockStore: {
        title: 'Testphase unter Android',
        text: 'Damit der Test nur einmal läuft, legt die App seinen Startzeitpunkt im Block Store der Google Play-Dienste ab. Ist die Google-Sicherung eingeschaltet, kann dieser Zeitpunkt eine Neuinstallation überdauern und mit der Sicherung auf ein neues Gerät gelangen.',
      },
    },
    contact: 'Kontakt zum Datenschutz',
    policyUrl: 'Diese Erklärung im Internet',
  },
  licenses: {
    title: 'Lizenzen',
    introduction: 'Streitwerk enthält diese quelloffenen Bibliotheken und Schriften.',
  },
  imprint: {
    title: 'Impressum',
    introduction: 'Angaben nach § 5 DDG',
  },
  publisher: {
    name: 'Anbieter',
    legalForm: 'Rechtsform',
    representative: 'Vertreten durch',
    address: 'Anschrift',
    email: 'E-Mail',
    phone: 'Telefon',
    registerEntry: 'Registereintrag',
    vatId: 'USt-IdNr.',
  },
};
