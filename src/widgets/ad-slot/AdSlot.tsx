import type { ReactNode } from 'react';

export const AdSlot = (): ReactNode => null;
