import type { z } from "zod";

/** An error that is sent to the client as `{ error: { code, message } }`. */
export class HttpError extends Error {
    override name = "HttpError";

    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        options?: ErrorOptions,
    ) {
        super(message, options);
    }
}

export function describeValidationError(error: z.ZodError): string {
    return error.issues
        .slice(0, 5)
        .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message))
        .join("; ");
}

/** Validates a request's body, query or path parameter, and throws a 400 when it is invalid. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input);
    if (!result.success) throw new HttpError(400, "invalid_request", describeValidationError(result.error));
    return result.data;
}
