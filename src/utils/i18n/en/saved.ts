import type { saved as german } from '../de/saved';

export const saved: typeof german = {};
