import { encodeWav } from "./encodeWav";
import { decodeRecording } from "../audio/decodeRecording";
import { loadSpeechDetector } from "../audio/speechDetector";
import { createJobHandler, type JobHandler } from "../pool/jobProtocol";

/** The handler returns the speech of a recording as a WAV file, or null when there is none. */
async function initializeWorker(): Promise<JobHandler<Uint8Array, ArrayBuffer | null>> {
    const detector = await loadSpeechDetector();
    return createJobHandler(async (recording) => {
        const samples = await detector.extractSpeech(await decodeRecording(recording));
        return samples.length === 0 ? null : encodeWav(samples);
    });
}

export default initializeWorker();
