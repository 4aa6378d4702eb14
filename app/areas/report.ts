import type { Area } from './area';

export const reportArea: Area = {};
