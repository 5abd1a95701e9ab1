import { type DestinationStream, type Logger, pino } from "pino";

/** Omits `message` and `detail`, in which PostgreSQL and JSON.parse quote the offending input. */
function serializeError(error: unknown): object {
    const {
        name,
        code,
        message = "",
        stack = "",
        cause,
    } = Object(error) as Partial<Error & { code: unknown }>;
    return {
        name,
        code,
        frames: stack.replace(message, "").match(/(?<=^ +at ).+/gm),
        cause: cause === undefined ? undefined : serializeError(cause),
    };
}

/** Pass errors under the `error` key, which is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
    return pino({ level, base: null, serializers: { error: serializeError } }, destination);
}
