import type { Area } from './area';

export const calmArea: Area = {};
