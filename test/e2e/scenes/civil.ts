import type { Scene } from '../scene';

export const civilScenes: Scene[] = [];
