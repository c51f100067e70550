import type { Scene } from '../scene';

export const allocationScenes: Scene[] = [];
