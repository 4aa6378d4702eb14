import type { ReactNode } from 'react';

export const TaskCard = (): ReactNode => null;
