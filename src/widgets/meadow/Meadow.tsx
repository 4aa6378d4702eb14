import type { ReactNode } from 'react';

export const Meadow = (): ReactNode => null;
