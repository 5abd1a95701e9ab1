import { classifyIntent } from "@dinkhata/server/features/chat/classifyIntent";

import { INTENT_EXAMPLES } from "./intentExamples";

it.each(Object.entries(INTENT_EXAMPLES))("classifies every example of %s", (expectedIntent, table) => {
    const mismatches = table
        .trim()
        .split(/\s*[|\n]\s*/)
        .map((text) => `${classifyIntent(text)}: ${text}`)
        .filter((line) => !line.startsWith(expectedIntent));
    expect(mismatches).toEqual([]);
});
