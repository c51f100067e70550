import type { schedules as german } from '../de/schedules';

export const schedules: typeof german = {};
