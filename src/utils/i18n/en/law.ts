import type { law as german } from '../de/law';

export const law: typeof german = {
  title: 'Fee law',
  label: 'From {{month}}',
  applied: 'Fee law from {{date}}',
  period: 'From {{from}} to {{until}}',
  openPeriod: 'Instructed or filed since {{from}}',
  whichApplies: 'Which law applies?',
  sameAsCase: 'Same as case',
};
