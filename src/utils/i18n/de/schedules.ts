export const schedules = {
  amount: {
    range: '{{minimum}} bis {{maximum}}',
    tiers: 'Gestaffelt',
    actual: 'In voller Höhe',
    derived: 'Abgeleitet',
  },
};
