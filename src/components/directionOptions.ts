import type { Direction } from "@dinkhata/domain/schemas/transaction";

import type { SelectOption } from "./selectProps";

export const DIRECTION_OPTIONS: SelectOption<Direction>[] = [
    { value: "out", label: "Money out" },
    { value: "in", label: "Money in" },
];
