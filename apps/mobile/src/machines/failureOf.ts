/** What an invoked actor threw, in an action or a guard that also sees other events. */
export const failureOf = (event: object): unknown => ('error' in event ? event.error : undefined);
