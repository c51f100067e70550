export const criminalErrors = {
  defenceStageRequired: 'Bitte wählen Sie mindestens einen Verfahrensabschnitt.',
  criminalCourtRequired: 'Bitte wählen Sie das Gericht des ersten Rechtszugs.',
  fineRequired: 'Bitte geben Sie die Höhe der Geldbuße ein.',
  noRegulatoryAppeal: 'Im Bußgeldverfahren gibt es keine Berufung, nur die Rechtsbeschwerde.',
  defenceStagesOutOfOrder:
    'Jeder Verfahrensabschnitt ist nur einmal und in der Reihenfolge des Verfahrens möglich.',
  defenceLawVersionGoesBack:
    'Ein späterer Abschnitt kann nicht nach älterem Gebührenrecht abgerechnet werden.',
  moreLongDaysThanDays: 'Es sind mehr lange Tage als Hauptverhandlungstage angegeben.',
  moreDayFeesThanDays: 'Es sind mehr Tagesbeträge als Termine angegeben.',
  notDefenceFeeCode: 'Diese Nummer gehört nicht zu Teil 4 oder 5 des Vergütungsverzeichnisses.',
  midpointPercentAboveMaximum: 'Möglich sind höchstens 200 % der Mittelgebühr.',
  defenceFeeOutOfRange: 'Der Betrag muss im Gebührenrahmen liegen: {{expected}}.',
};
