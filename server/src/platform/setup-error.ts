/** A fault that the operator must mend. The command line prints it without a stack. */
export class SetupError extends Error {}
