/** A reason not to start that the operator can fix. Its message is all that they need to see. */
export class StartFailure extends Error {}
