import type { Area } from './area';

export const roomsArea: Area = {};
