import type { schedules as german } from '../de/schedules';

export const schedules: typeof german = {
  amount: {
    range: '{{minimum}} to {{maximum}}',
    tiers: 'Tiered',
    actual: 'In full',
    derived: 'Derived',
  },
};
