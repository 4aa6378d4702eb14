import type { ReactNode } from 'react';

export const NextDose = (): ReactNode => null;
