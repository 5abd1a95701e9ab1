import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { env, InferenceSession, type TypedTensor } from "onnxruntime-web";

export type FloatTensor = TypedTensor<"float32">;

/** Loads the model at `modelPath`, which is relative to node_modules. */
export async function createOnnxSession(modelPath: string): Promise<InferenceSession> {
    // require.resolve refuses files that a package's `exports` omits.
    const filename = require.resolve
        .paths(modelPath)
        ?.map((directory) => join(directory, modelPath))
        .find(existsSync);
    if (!filename) throw new Error(`modelPath=${modelPath} is not installed`);
    // The pool provides the parallelism, with one core per worker.
    env.wasm.numThreads = 1;
    return InferenceSession.create(await readFile(filename), { logSeverityLevel: 3 });
}
