import type { allocation as german } from '../de/allocation';

export const allocation: typeof german = {};
