import { splitTerms } from "@dinkhata/domain/categories/phraseIndex";

import { HOMOPHONE_RULES, NUMBER_FORMAT_RULES } from "./correctionRules";

const HOMOPHONE_SUBSTITUTIONS = HOMOPHONE_RULES.flatMap(({ before = "", after = "", words }) =>
    splitTerms(words).map((term) => {
        const [intendedWord = "", ...homophones] = term.split(" ");
        return [`\\b(?<=${before})(?:${homophones.join("|")})\\b(?=${after})`, intendedWord] as const;
    }),
);

const SUBSTITUTIONS = [...HOMOPHONE_SUBSTITUTIONS, ...NUMBER_FORMAT_RULES].map(
    ([source, replacement]) => [new RegExp(source, "gi"), replacement] as const,
);

export function correctTranscript(transcript: string): string {
    return SUBSTITUTIONS.reduce(
        (text, [pattern, replacement]) => text.replace(pattern, replacement),
        transcript,
    );
}
