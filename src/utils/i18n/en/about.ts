import type { about as german } from '../de/about';

export const about: typeof german = {};
