import type { Scene } from '../scene';

export const valueHelperScenes: Scene[] = [];
