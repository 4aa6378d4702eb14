import { createSignal } from './signal';

export const launches = createSignal(0);

/** Starts the app afresh from what is stored, after everything has been deleted or restored. */
export const relaunch = (): void => launches.set(launches.get() + 1);
