export const law = {
  title: 'Gebührenrecht',
  label: 'Ab {{month}}',
  applied: 'Gebührenrecht ab {{date}}',
  period: 'Vom {{from}} bis {{until}}',
  openPeriod: 'Auftrag oder Klage seit {{from}}',
  whichApplies: 'Welches Recht gilt?',
  sameAsCase: 'Wie im Fall',
};
