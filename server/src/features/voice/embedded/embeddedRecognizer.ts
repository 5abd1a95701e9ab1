import { join } from "node:path";

import { createWorkerPool, type WorkerPoolOptions } from "../pool/workerPool";
import type { Hypothesis, SpeechRecognizer, TranscriptionRequest } from "../speechRecognizer";

export function createEmbeddedRecognizer(options: WorkerPoolOptions): SpeechRecognizer {
    const { isReady, runJob, close } = createWorkerPool<TranscriptionRequest, Hypothesis[]>(
        join(__dirname, "transcriptionWorker.ts"),
        options,
    );
    return { isReady, transcribeRecording: runJob, close };
}
