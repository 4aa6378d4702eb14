import { createSignal } from '../signal';
import type { Permission } from './types';

const requests = createSignal(0);

/** Calls back each time permission has been asked for, whatever the answer. */
export const onPermissionRequest = requests.subscribe;

/** A request that fails must not fail the save or the timer that led to it. */
export async function announced(request: () => Promise<Permission>): Promise<Permission> {
    const answer = await request().catch((): Permission => 'unasked');
    requests.set(requests.get() + 1);
    return answer;
}
