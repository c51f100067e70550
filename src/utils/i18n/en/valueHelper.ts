import type { valueHelper as german } from '../de/valueHelper';

export const valueHelper: typeof german = {};
