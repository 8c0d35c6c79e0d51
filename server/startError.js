/** A reason that a command cannot run, which its user can mend. It is printed as one line. */
export class StartError extends Error {}
