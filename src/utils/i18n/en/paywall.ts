import type { paywall as german } from '../de/paywall';

export const paywall: typeof german = {};
