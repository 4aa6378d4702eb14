import type { ReactNode } from 'react';

export const TodaysRoutines = (): ReactNode => null;
