import { threadId } from "node:worker_threads";

import { createJobHandler } from "@dinkhata/server/features/voice/pool/jobProtocol";

// `startCounter` and `releaseFlag` are one-element arrays in shared memory.
export default createJobHandler(
    async ({ shouldThrow, shouldExit, ignoresCancellation, startCounter, releaseFlag }, throwIfCancelled) => {
        if (startCounter) Atomics.add(startCounter, 0, 1);
        if (shouldThrow) throw new Error("shouldThrow=true");
        if (shouldExit) process.exit(1);
        while (releaseFlag && Atomics.wait(releaseFlag, 0, 0, 5) === "timed-out") {
            if (!ignoresCancellation) throwIfCancelled();
        }
        return threadId;
    },
);
