import tokenizer from "llama-tokenizer-js";

import { searchHypotheses } from "./beamSearch";
import { loadMoonshineModel } from "./moonshineModel";
import { createVocabularyBias } from "./vocabularyBias";
import { decodeRecording } from "../audio/decodeRecording";
import { SAMPLE_RATE } from "../audio/resampleAudio";
import { loadSpeechDetector } from "../audio/speechDetector";
import { createJobHandler, type JobHandler } from "../pool/jobProtocol";
import type { Hypothesis, TranscriptionRequest } from "../speechRecognizer";

/** Each digit is one token. */
const BASE_TOKEN_COUNT = 10;
const TOKENS_PER_SECOND = 6;
const MAX_BEAM_WIDTH = 8;
/** Bounds beam width times duration, so that the longest recording stays far inside the request timeout. */
const MAX_BEAM_SECONDS = 40;
/** "▁" marks the start of a word. Byte tokens, markup and other scripts are excluded. */
const TOKEN_TEXTS = tokenizer.vocabById.map((token) =>
    /^[▁a-z\d.,:'?!$%₹-]+$/i.test(token) ? token.replaceAll("▁", " ") : undefined,
);

async function initializeWorker(): Promise<JobHandler<TranscriptionRequest, Hypothesis[]>> {
    const detector = await loadSpeechDetector();
    const model = await loadMoonshineModel();
    return createJobHandler(async ({ recording, merchants }, throwIfCancelled) => {
        const samples = await detector.extractSpeech(await decodeRecording(recording));
        if (samples.length === 0) return [];
        throwIfCancelled();
        const runDecoderStep = await model.encodeSpeech(samples);
        const durationSeconds = samples.length / SAMPLE_RATE;
        return searchHypotheses(
            (extensions) => {
                throwIfCancelled();
                return runDecoderStep(extensions);
            },
            {
                tokenTexts: TOKEN_TEXTS,
                getBias: createVocabularyBias(merchants),
                beamWidth: Math.min(MAX_BEAM_WIDTH, Math.floor(MAX_BEAM_SECONDS / durationSeconds)),
                maxTokenCount: BASE_TOKEN_COUNT + TOKENS_PER_SECOND * durationSeconds,
            },
        );
    });
}

export default initializeWorker();
