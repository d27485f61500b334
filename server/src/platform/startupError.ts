/** A fault that the person starting the server can mend. It is printed as a sentence, with no stack. */
export class StartupError extends Error {}
