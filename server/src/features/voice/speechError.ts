import { MAX_RECORDING_SECONDS } from "@dinkhata/domain/limits";

import { HttpError } from "../../httpError";

const SPEECH_ERRORS = {
    empty_recording: [400, "The body is empty or its audio track has no samples"],
    recording_too_long: [413, `The duration exceeds MAX_RECORDING_SECONDS=${MAX_RECORDING_SECONDS}`],
    unsupported_audio: [415, "Expected mono or stereo AAC or Opus in audio/mp4 or audio/webm"],
    corrupt_audio: [422, "The recording is truncated or cannot be decoded"],
    speech_failed: [502, "The speech recognizer failed"],
    speech_busy: [503, "The speech queue is full; see Retry-After"],
    speech_timeout: [504, "Speech recognition did not finish before the request deadline"],
} as const;

export type SpeechErrorCode = keyof typeof SPEECH_ERRORS;

export class SpeechError extends HttpError {
    override name = "SpeechError";

    constructor(
        override readonly code: SpeechErrorCode,
        options?: ErrorOptions,
    ) {
        super(SPEECH_ERRORS[code][0], code, SPEECH_ERRORS[code][1], options);
    }
}
