import type { Area } from './area';

export const remindersArea: Area = {};
