export const civilErrors = {
  businessFeeRateOutOfRange: 'Der Satz der Geschäftsgebühr muss zwischen 0,5 und 2,5 liegen.',
  quotaAboveOne: 'Die Quote darf 100 % nicht übersteigen.',
  quotaDenominatorOutOfRange: 'Der Nenner muss zwischen 1 und 30.000.000 liegen.',
  tooManyInstances: 'Möglich sind höchstens 12 Instanzen.',
  noStage: 'Bitte wählen Sie die außergerichtliche Tätigkeit, das Mahnverfahren oder eine Instanz.',
  outOfCourtWithoutLawyer: 'Die außergerichtliche Tätigkeit setzt einen eigenen Anwalt voraus.',
  awardedValueAboveValue:
    'Der zugesprochene Wert darf den außergerichtlichen Gegenstandswert nicht übersteigen.',
  onlineProcedureUnavailable:
    'Das Online-Verfahren gibt es erst seit dem 23.12.2025. Bitte wählen Sie für das Gericht das Gebührenrecht 2025.',
  onlineValueAboveMaximum:
    'Das Online-Verfahren steht nur für Zahlungsklagen bis 10.000 € offen (§ 1122 Abs. 2 ZPO).',
  remittalWithoutEarlierInstance:
    'Zurückverwiesen werden kann nur an eine Instanz, die mit der Sache schon befasst war.',
  instanceOutOfOrder: 'Ohne Zurückverweisung kann nur eine höhere Instanz folgen.',
  settledValueAboveValue:
    'Der verglichene Wert darf den Streitwert der Instanz nicht übersteigen. Nicht anhängige Ansprüche gehören zum Mehrwert.',
  terminationBeforeGroundsUnavailable:
    'Vor der Begründung kann nur eine neu eingelegte Berufung oder Revision enden.',
  rejectionOrderOutsideAppeal:
    'Den Zurückweisungsbeschluss nach § 522 Abs. 2 ZPO gibt es nur in der Berufung.',
  substituteInRevision: 'In der Revision ist kein Terminsvertreter möglich.',
  lawVersionGoesBackwards:
    'Hier kann kein älteres Gebührenrecht gelten als im vorangehenden Abschnitt.',
  settlementCheckWithoutInstance: 'Der Vergleichsrechner braucht mindestens eine Instanz.',
};
