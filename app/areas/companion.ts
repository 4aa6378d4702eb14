import { companionDocument } from '@entities/companion/companion';
import type { Area } from './area';

export const companionArea: Area = { startupTables: [companionDocument] };
