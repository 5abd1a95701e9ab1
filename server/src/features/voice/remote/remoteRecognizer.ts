import { join } from "node:path";

import { z } from "zod";

import { createWorkerPool, type WorkerPoolOptions } from "../pool/workerPool";
import { SpeechError } from "../speechError";
import type { SpeechRecognizer } from "../speechRecognizer";

/** An OpenAI-compatible transcription endpoint. */
export interface TranscriptionEndpoint {
    url: string;
    model: string;
    apiKey?: string;
}

const transcriptionSchema = z.object({ text: z.string().trim() });

async function requestTranscription(
    { url, model, apiKey }: TranscriptionEndpoint,
    wavFile: ArrayBuffer,
    signal: AbortSignal,
): Promise<string> {
    const body = new FormData();
    body.set("file", new Blob([wavFile], { type: "audio/wav" }), "recording.wav");
    body.set("model", model);
    body.set("response_format", "json");
    const response = await fetch(url, {
        method: "POST",
        headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
        body,
        // A redirect could send the audio to an address that the operator did not configure.
        redirect: "error",
        signal,
    });
    if (!response.ok) {
        await response.body?.cancel();
        // The logger keeps an error's `code` and omits its message.
        throw Object.assign(new Error(`SPEECH_API_URL returned status=${response.status}`), {
            code: `HTTP_${response.status}`,
        });
    }
    return transcriptionSchema.parse(await response.json()).text;
}

/** Validates, decodes and detects speech locally, so that limits and errors match the embedded recognizer. */
export function createRemoteRecognizer(
    endpoint: TranscriptionEndpoint,
    options: WorkerPoolOptions,
): SpeechRecognizer {
    const { isReady, runJob, close } = createWorkerPool<Uint8Array, ArrayBuffer | null>(
        join(__dirname, "conversionWorker.ts"),
        options,
    );
    return {
        isReady,
        close,
        async transcribeRecording({ recording }, limits) {
            const wavFile = await runJob(recording, limits);
            if (!wavFile) return [];
            const timeoutSignal = AbortSignal.timeout(Math.max(0, limits.deadlineMs - Date.now()));
            try {
                const text = await requestTranscription(
                    endpoint,
                    wavFile,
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
