/** A failure that the operator corrects. Commands print its message without a stack trace. */
export class StartupError extends Error {}
