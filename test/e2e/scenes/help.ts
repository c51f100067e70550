import type { Scene } from '../scene';

export const helpScenes: Scene[] = [];
