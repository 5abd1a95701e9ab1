import { normalizeReference } from "@dinkhata/domain/narration/reference";

/** Shorter values are the bank's internal journal numbers, which differ from the reference in its alert. */
const MIN_REFERENCE_LENGTH = 10;
/** A spreadsheet shows a long number as 5.14E+11, saves that as 514000000000, and keeps at most 15 digits. */
const ROUNDED_NUMBER = /^[\d.,]+E\+?\d\d?$|^\d+0{6}$|^[1-9]\d{14}0+$/i;
const FORMATTED_INTEGER = /^(\d+|\d{1,3}(?:[,. ]\d{2,3})*[,. ]\d{3})(?:[.,]00?)?$/;

/** Returns null for a value that would wrongly tell two records of one payment apart. */
export function parseReferenceCell(cell: string): string | null {
    const text = FORMATTED_INTEGER.exec(cell)?.[1]?.replace(/\D/g, "") ?? cell;
    const reference = ROUNDED_NUMBER.test(text) ? null : normalizeReference(text);
    return reference !== null && reference.length >= MIN_REFERENCE_LENGTH ? reference : null;
}
