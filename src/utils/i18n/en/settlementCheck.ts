import type { settlementCheck as german } from '../de/settlementCheck';

export const settlementCheck: typeof german = {};
