export interface ApiErrorDetails {
    /** "offline" means that no request was sent. "unreachable" also covers a response that is not the API's. */
    kind: "offline" | "timeout" | "unreachable" | "cancelled" | "http";
    status?: number;
    /** The `error.code` of the response body. */
    code?: string;
    retryAfterMs?: number;
}

/** It keeps no reference to the request, whose headers and body hold the token and the user's data. */
export class ApiError extends Error {
    override name = "ApiError";

    constructor(readonly details: ApiErrorDetails) {
        super(`Request failed: kind=${details.kind} status=${details.status} code=${details.code}`);
    }
}

export function getApiErrorDetails(error: unknown): ApiErrorDetails | undefined {
    return error instanceof ApiError ? error.details : undefined;
}
