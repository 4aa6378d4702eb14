import type { Area } from './area';

export const dosesArea: Area = {};
