export type StatementErrorCode =
    | "tooLarge"
    | "tooManyRows"
    | "tooManyColumns"
    | "empty"
    | "pdf"
    | "spreadsheet"
    | "notUtf8"
    | "noTransactions";

/** Rejects a whole file. A fault in one row is a `RowError`. */
export class StatementError extends Error {
    override readonly name = "StatementError";

    constructor(
        readonly code: StatementErrorCode,
        message: string,
    ) {
        super(message);
    }
}
