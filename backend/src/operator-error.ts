/** A problem that whoever runs the server can fix: its message is printed without a stack. */
export class OperatorError extends Error {}
