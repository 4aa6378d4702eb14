import type { Area } from './area';

export const companionArea: Area = {};
