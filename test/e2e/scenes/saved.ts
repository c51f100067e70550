import type { Scene } from '../scene';

export const savedScenes: Scene[] = [];
