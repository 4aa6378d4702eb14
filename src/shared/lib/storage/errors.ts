/** The device refused a write. What was stored before is unchanged. */
export class WriteFailure extends Error {}
