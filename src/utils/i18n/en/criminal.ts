import type { criminal as german } from '../de/criminal';

export const criminal: typeof german = {};
