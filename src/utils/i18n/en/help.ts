import type { help as german } from '../de/help';

export const help: typeof german = {};
