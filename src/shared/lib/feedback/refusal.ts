/** Turns an action down with a translated message that names the cause. Inside a transaction, nothing is written. */
export class Refusal extends Error {}
