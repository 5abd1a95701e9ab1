import { raw, type RequestHandler, Router } from "express";

import { MAX_RECORDING_BYTES, REQUEST_TIMEOUT_MS } from "@dinkhata/domain/limits";
import type { VoiceResponse } from "@dinkhata/domain/schemas/voice";
import { parseTransactionText } from "@dinkhata/domain/transactionText/parseTransactionText";

import { SpeechError } from "./speechError";
import type { JobLimits } from "./speechRecognizer";
import type { ServerDependencies } from "../../dependencies";
import { getAccount } from "../../middleware/authentication";
import { createAccountRateLimit } from "../../middleware/rateLimits";

/** The part of the client's timeout that is reserved for connecting and for delivering the response. */
const NETWORK_MARGIN_MS = 500;

/** Runs before the body is read, because the upload counts against the client's timeout. */
const setJobLimits: RequestHandler = (_request, response, next) => {
    const disconnection = new AbortController();
    response.once("close", () => disconnection.abort());
    response.locals.jobLimits = {
        signal: disconnection.signal,
        deadlineMs: Date.now() + REQUEST_TIMEOUT_MS - NETWORK_MARGIN_MS,
    } satisfies JobLimits;
    next();
};

export function createVoiceRouter({ speechRecognizer, clock, config }: ServerDependencies): Router {
    return Router().post(
        "/voice",
        createAccountRateLimit(config.RECORDINGS_PER_MINUTE),
        setJobLimits,
        // Platforms disagree on the media type of an m4a file, so the demuxer identifies the format.
        raw({ type: () => true, limit: MAX_RECORDING_BYTES }),
        async (request, response) => {
            const recording = request.body as Buffer | undefined;
            if (!recording?.length) throw new SpeechError("empty_recording");
            const [hypothesis] = await speechRecognizer.transcribeRecording(
                { recording, merchants: [] },
                response.locals.jobLimits as JobLimits,
            );
            const transcript = hypothesis?.text ?? "";
            const draft = parseTransactionText(transcript, {
                now: clock.getNow(),
                timezone: getAccount(response).timezone,
            });
            response.json({ transcript, draft } satisfies VoiceResponse);
        },
    );
}
