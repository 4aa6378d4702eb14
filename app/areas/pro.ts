import type { Area } from './area';

export const proArea: Area = {};
