import type { VocabularyBias } from "./vocabularyBias";
import { NUMBER } from "../numberPatterns";
import type { Hypothesis } from "../speechRecognizer";

const START_TOKEN_ID = 1;
const END_TOKEN_ID = 2;

/** Appends `tokenId` to the sequence at `parentIndex` of the previous step. */
interface Extension {
    parentIndex: number;
    tokenId: number;
}

/** Returns the next-token logits of each extension. The first call takes START_TOKEN_ID alone. */
export type DecoderStep = (extensions: readonly Extension[]) => Promise<Float32Array[]>;

interface Beam extends Extension, Hypothesis {
    logProbability: number;
}

interface SearchOptions {
    /** The text of each token id. A token without text is never emitted. */
    tokenTexts: readonly (string | undefined)[];
    getBias: VocabularyBias;
    beamWidth: number;
    maxTokenCount: number;
}

const CANDIDATES_PER_BEAM = 64;
/** A beam whose score is this far below the best is dropped. */
const PRUNING_MARGIN = 7;
/** Ending where the model expects more speech would cut "two thousand five hundred" short. */
const MIN_END_LOG_PROBABILITY = -2;
/** Wider than PRUNING_MARGIN, because it applies before the bias. */
const TOKEN_PRUNING_MARGIN = 12;
const EARLIER_WORD_PATTERN = new RegExp(`\\b(?!${NUMBER}|(?:to|for)\\b)[a-z]+(?= \\S+ )`, "g");

function listLikelyTokens(logits: Float32Array): { tokenId: number; logProbability: number }[] {
    const maxLogit = logits.reduce((left, right) => (right > left ? right : left));
    const tokens: { tokenId: number; logit: number }[] = [];
    let normalizer = 0;
    logits.forEach((logit, tokenId) => {
        if (logit < maxLogit - TOKEN_PRUNING_MARGIN) return;
        tokens.push({ tokenId, logit });
        normalizer += Math.exp(logit - maxLogit);
    });
    return tokens
        .sort((left, right) => right.logit - left.logit)
        .slice(0, CANDIDATES_PER_BEAM)
        .map(({ tokenId, logit }) => ({ tokenId, logProbability: logit - maxLogit - Math.log(normalizer) }));
}

function extendBeam(
    beam: Beam,
    parentIndex: number,
    logits: Float32Array,
    { tokenTexts, getBias }: SearchOptions,
): Beam[] {
    // The model often ranks the end token first on short speech.
    if (!/[a-z\d]/i.test(beam.text)) logits[END_TOKEN_ID] = -Infinity;
    return listLikelyTokens(logits).flatMap(({ tokenId, logProbability: tokenLogProbability }) => {
        const tokenText = tokenId === END_TOKEN_ID ? " " : tokenTexts[tokenId];
        const isPrematureEnd = tokenId === END_TOKEN_ID && tokenLogProbability < MIN_END_LOG_PROBABILITY;
        if (tokenText === undefined || isPrematureEnd) return [];
        const text = beam.text + tokenText;
        const logProbability = beam.logProbability + tokenLogProbability;
        return { parentIndex, tokenId, text, logProbability, score: logProbability + getBias(text) };
    });
}

/**
 * Texts share a key when they differ only in case, inner punctuation or earlier words that are not numbers.
 * Otherwise spellings of one name would fill the beam and displace the alternatives for the amount.
 */
function getMergeKey(text: string): string {
    return text
        .toLowerCase()
        .replace(/[,.?!]+ |(?<=[a-z])-(?=[a-z])/g, " ")
        .replace(/[.?!]$/, ".")
        .replace(EARLIER_WORD_PATTERN, "_")
        .trimStart();
}

/** Returns the complete hypotheses, best first. One that reaches `maxTokenCount` is a repetition loop and is dropped. */
export async function searchHypotheses(
    runDecoderStep: DecoderStep,
    options: SearchOptions,
): Promise<Hypothesis[]> {
    const hypotheses: Hypothesis[] = [];
    const bestScoreByKey = new Map<string, number>();
    let beams: Beam[] = [{ parentIndex: 0, tokenId: START_TOKEN_ID, text: "", logProbability: 0, score: 0 }];

    for (let tokenCount = 0; tokenCount < options.maxTokenCount && beams.length > 0; tokenCount += 1) {
        const logitRows = await runDecoderStep(beams);
        const candidates = beams
            .flatMap((beam, index) => extendBeam(beam, index, logitRows[index] as Float32Array, options))
            .sort((left, right) => right.score - left.score);
        const bestScore = Math.max(...[...candidates.slice(0, 1), ...hypotheses].map(({ score }) => score));

        beams = [];
        for (const candidate of candidates) {
            const { tokenId, text, score } = candidate;
            if (score < bestScore - PRUNING_MARGIN) break;
            if (tokenId === END_TOKEN_ID) {
                hypotheses.push({ text: text.trim(), score });
            } else if (
                beams.length < options.beamWidth &&
                score > (bestScoreByKey.get(getMergeKey(text)) ?? -Infinity)
            ) {
                bestScoreByKey.set(getMergeKey(text), score);
                beams.push(candidate);
            }
        }
    }
    return hypotheses.sort((left, right) => right.score - left.score);
}
