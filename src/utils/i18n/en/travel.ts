import type { travel as german } from '../de/travel';

export const travel: typeof german = {
  title: 'Travel costs',
  none: 'None',
  mode: 'Transport',
  car: 'Own car',
  other: 'Train, air, taxi',
  distance: 'Round trip',
  fare: 'Fare, net',
  absence: 'Absence',
  hoursUnit: 'h',
  overnight: 'Overnight, net',
  incidental: 'Incidentals, net',
  perTrip: 'All entries are per trip.',
  tripCount: 'Trips',
  subtotal: 'Travel costs, net',
  absenceMissing: 'Needed for VV 7005',
  incomplete: 'Incomplete',
};
