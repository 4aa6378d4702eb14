import type { haptics as onPhone } from './haptics';

export const haptics: typeof onPhone = { press: () => undefined, success: () => undefined };
