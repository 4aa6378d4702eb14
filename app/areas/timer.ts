import type { Area } from './area';

export const timerArea: Area = {};
