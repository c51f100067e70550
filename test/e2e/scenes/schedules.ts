import type { Scene } from '../scene';

export const schedulesScenes: Scene[] = [];
