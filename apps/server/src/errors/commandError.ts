/** A failure that an administrator can act on. The command prints its message, without a stack, and exits with 1. */
export class CommandError extends Error {}
