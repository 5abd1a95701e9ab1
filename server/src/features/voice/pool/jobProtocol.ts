import { SpeechError, type SpeechErrorCode } from "../speechError";

export interface Job<Input> {
    input: Input;
    /** One element in shared memory, which a worker can read while inference blocks its event loop. */
    cancellationFlag: Int32Array;
}

/** Structured cloning drops an error's class and `code`, so a `SpeechError` is returned as a value. */
export type JobResult<Output> = { output: Output; durationMs: number } | { errorCode: SpeechErrorCode };

export type JobHandler<Input, Output> = (job: Job<Input>) => Promise<JobResult<Output>>;

/** Builds a worker's entry function. `processInput` calls `throwIfCancelled` between expensive steps. */
export function createJobHandler<Input, Output>(
    processInput: (input: Input, throwIfCancelled: () => void) => Promise<Output>,
): JobHandler<Input, Output> {
    return async ({ input, cancellationFlag }) => {
        function throwIfCancelled(): void {
            if (Atomics.load(cancellationFlag, 0)) throw new SpeechError("speech_timeout");
        }

        const startTime = performance.now();
        try {
            throwIfCancelled();
            const output = await processInput(input, throwIfCancelled);
            return { output, durationMs: performance.now() - startTime };
        } catch (error) {
            if (error instanceof SpeechError) return { errorCode: error.code };
            // A WebAssembly runtime is unusable after an abort. An uncaught error makes the pool replace the worker.
            return new Promise(() => {
                queueMicrotask(() => {
                    throw error;
                });
            });
        }
    };
}
