/** An expected failure whose message says what to fix. It is printed without a stack trace. */
export class ScriptError extends Error {}
