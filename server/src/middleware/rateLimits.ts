import type { RequestHandler } from "express";
import { type Options, rateLimit } from "express-rate-limit";

import { HOUR_MS, MINUTE_MS } from "@dinkhata/domain/time/localDay";

import { HttpError } from "../httpError";
import { getAccount } from "./authentication";

function createRateLimit(limit: number, options: Partial<Options>): RequestHandler {
    return rateLimit({
        limit,
        standardHeaders: "draft-7",
        legacyHeaders: false,
        // Any client can send forwarding headers, so their presence does not indicate a misconfigured proxy.
        validate: { xForwardedForHeader: false, forwardedHeader: false },
        handler: (_request, _response, next) => {
            next(new HttpError(429, "rate_limited", `Request count exceeds limit=${limit}; see Retry-After`));
        },
        ...options,
    });
}

export function createAddressRateLimit(limitPerHour: number): RequestHandler {
    return createRateLimit(limitPerHour, { windowMs: HOUR_MS });
}

export function createAccountRateLimit(limitPerMinute: number): RequestHandler {
    return createRateLimit(limitPerMinute, {
        windowMs: MINUTE_MS,
        keyGenerator: (_request, response) => getAccount(response).id,
    });
}
