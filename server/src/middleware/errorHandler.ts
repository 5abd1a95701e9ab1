import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { AccountNotFoundError } from "../features/accounts/accountRepository";
import { HttpError } from "../httpError";

function toHttpError(error: unknown): HttpError {
    if (error instanceof HttpError) return error;
    if (error instanceof AccountNotFoundError) {
        return new HttpError(401, "unauthorized", "The bearer token is missing or belongs to no account");
    }
    // Express and body-parser report client faults through `status`, `type` and `limit`.
    const { status = 500, type, limit } = Object(error) as { status?: number; type?: string; limit?: number };
    if (type === "entity.too.large")
        return new HttpError(413, "body_too_large", `The body exceeds limit=${limit} bytes`);
    if (type === "entity.parse.failed")
        return new HttpError(400, "invalid_json", "The body is not a JSON object");
    if (status >= 400 && status < 500)
        return new HttpError(status, "invalid_request", "The URL or body encoding is invalid");
    return new HttpError(500, "internal_error", "The request failed on the server");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, _request, response, _next) => {
        const { status, code, message } = toHttpError(error);
        if (status >= 500) logger.error({ error }, "request failed");
        if (status === 401) response.set("WWW-Authenticate", "Bearer");
        response.status(status).json({ error: { code, message } });
    };
}
