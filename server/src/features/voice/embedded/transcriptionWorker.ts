import tokenizer from "llama-tokenizer-js";

import { END_TOKEN_ID, loadMoonshineModel, START_TOKEN_ID } from "./moonshineModel";
import { decodeRecording } from "../audio/decodeRecording";
import { SAMPLE_RATE } from "../audio/resampleAudio";
import { loadSpeechDetector } from "../audio/speechDetector";
import { createJobHandler, type JobHandler } from "../pool/jobProtocol";
import type { Hypothesis, TranscriptionRequest } from "../speechRecognizer";

const BASE_TOKEN_COUNT = 10;
const TOKENS_PER_SECOND = 6;

async function initializeWorker(): Promise<JobHandler<TranscriptionRequest, Hypothesis[]>> {
    const detector = await loadSpeechDetector();
    const model = await loadMoonshineModel();
    return createJobHandler(async ({ recording }, throwIfCancelled) => {
        const samples = await detector.extractSpeech(await decodeRecording(recording));
        if (samples.length === 0) return [];
        const runDecoderStep = await model.encodeSpeech(samples);
        const tokenIds = [START_TOKEN_ID];
        while (tokenIds.length < BASE_TOKEN_COUNT + (TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE) {
            throwIfCancelled();
            const [logits] = await runDecoderStep(
                tokenIds.slice(-1).map((tokenId) => ({ parentIndex: 0, tokenId })),
            );
            if (!logits) break;
            if (tokenIds.length === 1) logits[END_TOKEN_ID] = -Infinity;
            const tokenId = logits.indexOf(logits.reduce((left, right) => Math.max(left, right)));
            if (tokenId === END_TOKEN_ID) break;
            tokenIds.push(tokenId);
        }
        return [{ text: tokenizer.decode(tokenIds), score: 0 }];
    });
}

export default initializeWorker();
