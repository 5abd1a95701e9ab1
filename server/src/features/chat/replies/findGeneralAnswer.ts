import { DEFINITIONS } from "./glossary";
import { GREETINGS, TOPICS } from "./topics";
import { createMatcher } from "../language/wordPattern";

/** Enough for "the difference between FD and RD". */
const MAX_DEFINITION_COUNT = 2;

const TOPIC_ANSWERS = TOPICS.map(([patterns, text]) => ({ isMatch: createMatcher(...patterns), text }));
const DEFINITION_ANSWERS = DEFINITIONS.map(([term, text]) => ({
    isMatch: createMatcher(`${term} & DEFINITION`, `^ ${term} $`),
    text,
}));

/** `message` is the output of `normalizeMessage`. */
export function findGeneralAnswer(message: string): string | undefined {
    const topic = TOPIC_ANSWERS.find(({ isMatch }) => isMatch(message));
    const answers = topic ? [topic] : DEFINITION_ANSWERS.filter(({ isMatch }) => isMatch(message));
    if (answers.length === 0) return GREETINGS.find(([pattern]) => pattern.test(message))?.[1];
    return answers
        .slice(0, MAX_DEFINITION_COUNT)
        .map(({ text }) => text)
        .join("\n\n");
}
