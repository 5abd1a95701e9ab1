import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route pattern, never the URL, headers, body or client address. */
export function createRequestLog(logger: Logger): RequestHandler {
    return (request, response, next) => {
        const startTime = performance.now();
        response.once("close", () => {
            const entry = {
                method: request.method,
                route: (request.route as { path: string } | undefined)?.path,
                status: response.writableEnded ? response.statusCode : "aborted",
                durationMs: Math.round(performance.now() - startTime),
            };
            logger.info(entry, "request");
        });
        next();
    };
}
