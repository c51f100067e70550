import type { civil as german } from '../de/civil';

export const civil: typeof german = {};
