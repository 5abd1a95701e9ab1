import { join } from "node:path";

import { z } from "zod";

import { type ModelEndpoint, postToModelServer } from "../../../postToModelServer";
import { createWorkerPool, type WorkerPoolOptions } from "../pool/workerPool";
import { SpeechError } from "../speechError";
import type { SpeechRecognizer } from "../speechRecognizer";

const PROMPT_TERMS = ["auto", "chai", "Swiggy", "Zomato", "rent", "salary", "refund"];
/** Whisper reads at most 224 prompt tokens. */
const MAX_PROMPT_TERMS_LENGTH = 400;
/** No speaker fits more in one recording; longer text is a repetition loop. */
const MAX_TRANSCRIPT_LENGTH = 500;

const transcriptionSchema = z.object({ text: z.string().trim() });

/** Whisper continues its prompt and can repeat it, so the prompt has only letters and no amount. */
function buildPrompt(merchants: readonly string[]): string {
    const names = merchants.flatMap((merchant) => merchant.match(/[\p{L}\p{M}]+/gu)?.join(" ") ?? []);
    return `Money paid or received in rupees: ${[...PROMPT_TERMS, ...names].join(", ").slice(0, MAX_PROMPT_TERMS_LENGTH)}.`;
}

async function requestTranscription(
    endpoint: ModelEndpoint,
    wavFile: ArrayBuffer,
    merchants: readonly string[],
    signal: AbortSignal,
): Promise<string> {
    const body = new FormData();
    body.set("file", new Blob([wavFile], { type: "audio/wav" }), "recording.wav");
    body.set("model", endpoint.model);
    body.set("prompt", buildPrompt(merchants));
    body.set("response_format", "json");
    const { text } = transcriptionSchema.parse(await postToModelServer(endpoint, body, signal));
    return text.slice(0, MAX_TRANSCRIPT_LENGTH);
}

/** Validates, decodes and detects speech locally, so that limits and errors match the embedded recognizer. */
export function createRemoteRecognizer(
    endpoint: ModelEndpoint,
    options: WorkerPoolOptions,
): SpeechRecognizer {
    const { isReady, runJob, close } = createWorkerPool<Uint8Array, ArrayBuffer | null>(
        join(__dirname, "conversionWorker.ts"),
        options,
    );
    return {
        isReady,
        close,
        async transcribeRecording({ recording, merchants }, limits) {
            const wavFile = await runJob(recording, limits);
            if (!wavFile) return [];
            const timeoutSignal = AbortSignal.timeout(Math.max(0, limits.deadlineMs - Date.now()));
            try {
                const text = await requestTranscription(
                    endpoint,
                    wavFile,
                    merchants,
                    AbortSignal.any([limits.signal, timeoutSignal]),
                );
                return text ? [{ text, score: 0 }] : [];
            } catch (cause) {
                const isCancelled = limits.signal.aborted || timeoutSignal.aborted;
                throw new SpeechError(isCancelled ? "speech_timeout" : "speech_failed", { cause });
            }
        },
    };
}
