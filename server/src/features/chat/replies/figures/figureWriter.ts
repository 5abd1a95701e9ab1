import type { Direction } from "@dinkhata/domain/schemas/transaction";
import type { LocalDate } from "@dinkhata/domain/time/localDay";

import type { ReplyContext } from "../../assistant";
import type { Subject } from "../../language/extractSubjects";
import type { PeriodTotals } from "../merchantTotals";

/** The transactions that one figure covers. */
export interface Selection {
    direction: Direction;
    subject?: Subject;
}

export interface FigureContext extends ReplyContext {
    /** The date of the account's oldest visible transaction. Earlier days are unknown, not days without spending. */
    firstRecordDate: LocalDate;
}

/** Returns the lines of a reply for one selection in one period. */
export type FigureWriter = (
    selection: Selection,
    totals: PeriodTotals,
    context: FigureContext,
) => string[] | Promise<string[]>;
