/** A refusal whose message is written for the student. */
export class RuleError extends Error {
    name = "RuleError";
}

/** `kind` is "read", "write", or "newer" for a database that a later version of the app wrote. */
export class DatabaseError extends Error {
    name = "DatabaseError";

    constructor(kind, cause) {
        super(`Database failure: ${kind}`, {cause});
        this.kind = kind;
    }
}

export function refuseIf(problem) {
    if (problem) {
        throw new RuleError(problem);
    }
}
