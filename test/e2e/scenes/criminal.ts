import type { Scene } from '../scene';

export const criminalScenes: Scene[] = [];
