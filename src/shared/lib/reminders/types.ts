import type { Instant } from '../time/day';

/** What a subject asks the planner to deliver. The id is stable, so planning again replaces and never doubles. */
export interface Alert {
    id: string;
    fireAt: Instant;
    title: string;
    body: string;
}
