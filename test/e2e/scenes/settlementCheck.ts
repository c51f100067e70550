import type { Scene } from '../scene';

export const settlementCheckScenes: Scene[] = [];
